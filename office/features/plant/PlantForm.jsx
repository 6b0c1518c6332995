import {
  Button,
  Group,
  NumberInput,
  SimpleGrid,
  Stack,
  TextInput,
} from '@mantine/core'
import dayjs from 'dayjs'
import { plantChangeInput } from '#rules/schemas/plant.js'
import Notice from '../../components/Notice.jsx'
import TimeZoneSelect from '../../components/TimeZoneSelect.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { api } from '../../services/api.js'
import { announceChange } from '../../services/saveRecord.js'
import { t } from '../../services/words.js'
import SettingsCard from './SettingsCard.jsx'
import ShiftFields from './ShiftFields.jsx'

const delayFields = {
  mail: 'mailAfterSeconds',
  managers: 'escalateAfterSeconds.0',
  executives: 'escalateAfterSeconds.1',
}

// The form holds the delays in minutes, under the API's names so that refusals find their fields.
const withDelays = (plant, convert) => ({
  ...plant,
  mailAfterSeconds: convert(plant.mailAfterSeconds),
  escalateAfterSeconds: plant.escalateAfterSeconds.map(convert),
})
const toSeconds = (minutes) =>
  minutes === '' ? '' : Math.max(1, Math.round(minutes * 60))

export default function PlantForm({ plant }) {
  const form = useApiForm({
    defaults: withDelays(plant, (seconds) => seconds / 60),
    schema: plantChangeInput,
    toInput: (values) => withDelays(values, toSeconds),
    async save(input) {
      await api.patch('/plant', input)
      announceChange(t('common.saved', { name: t('menu.plant') }))
    },
  })

  return (
    <Stack component="form" noValidate onSubmit={form.submit}>
      <SimpleGrid cols={{ base: 1, lg: 2 }}>
        <Stack>
          <SettingsCard title={t('plant.general')}>
            <TextInput
              label={t('access.setup.plantName')}
              {...form.field('name')}
            />
          </SettingsCard>
          <SettingsCard title={t('plant.alerts')} help={t('plant.alertsHelp')}>
            {Object.entries(delayFields).map(([name, path]) => (
              <NumberInput
                key={name}
                label={t(`plant.delays.${name}`)}
                suffix={t('plant.minutes')}
                min={0}
                max={24 * 60}
                clampBehavior="strict"
                decimalScale={2}
                hideControls
                {...form.field(path)}
              />
            ))}
            <Notice>{form.errors.escalateAfterSeconds}</Notice>
          </SettingsCard>
        </Stack>
        <SettingsCard title={t('plant.time')} help={t('plant.timeHelp')}>
          <TimeZoneSelect {...form.field('timeZone')} />
          <ShiftFields form={form} />
          <Notice kind="info">
            {plant.shiftsApplyFrom &&
              t('plant.pending', {
                date: dayjs(plant.shiftsApplyFrom).format('D MMMM'),
              })}
          </Notice>
        </SettingsCard>
      </SimpleGrid>
      <Notice>{form.failure}</Notice>
      <Group justify="flex-end">
        <Button type="submit" loading={form.submitting}>
          {t('common.save')}
        </Button>
      </Group>
    </Stack>
  )
}

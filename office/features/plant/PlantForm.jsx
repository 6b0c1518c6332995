import { SimpleGrid, Stack, Text, TextInput } from '@mantine/core'
import dayjs from 'dayjs'
import * as z from 'zod'
import { plantChangeInput } from '#rules/schemas/plant.js'
import FormButtons from '../../components/FormButtons.jsx'
import Notice from '../../components/Notice.jsx'
import SectionCard from '../../components/SectionCard.jsx'
import TimeZoneSelect from '../../components/TimeZoneSelect.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { announceChange } from '../../services/announce.js'
import { api } from '../../services/api.js'
import { t } from '../../services/words.js'
import ShiftFields from './ShiftFields.jsx'

const delayFields = {
  mail: 'mailAfterSeconds',
  managers: 'escalateAfterSeconds.0',
  executives: 'escalateAfterSeconds.1',
}

// The form holds the delays in minutes, under the API's names so that refusals find their fields.
const withDelays = (plant, convert) => ({
  ...plant,
  mailAfterSeconds: plant.mailAfterSeconds && convert(plant.mailAfterSeconds),
  escalateAfterSeconds: plant.escalateAfterSeconds?.map(convert),
})
const toMinutes = (seconds) => Number((seconds / 60).toFixed(2))
const toSeconds = (minutes) => Math.round(minutes * 60)

// So that a limit is told in the unit that was typed.
const minutes = z
  .number()
  .min(0.01)
  .max(24 * 60)
const schema = plantChangeInput.extend({
  mailAfterSeconds: minutes,
  escalateAfterSeconds: z.array(minutes),
})

export default function PlantForm({ plant }) {
  const form = useApiForm({
    defaults: withDelays(plant, toMinutes),
    numbers: Object.values(delayFields),
    schema,
    async save(_input, edited) {
      await api.patch('/plant', withDelays(edited, toSeconds))
      announceChange(t('common.saved', { name: t('menu.plant') }))
    },
  })

  return (
    <Stack component="form" noValidate onSubmit={form.submit}>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Stack>
          <SectionCard title={t('plant.general')}>
            <TextInput
              label={t('access.setup.plantName')}
              {...form.field('name')}
            />
          </SectionCard>
          <SectionCard title={t('plant.alerts')} help={t('plant.alertsHelp')}>
            {Object.entries(delayFields).map(([name, path]) => (
              <TextInput
                key={name}
                label={t(`plant.delays.${name}`)}
                inputMode="decimal"
                rightSection={
                  <Text size="sm" c="dimmed">
                    {t('plant.minutes')}
                  </Text>
                }
                rightSectionWidth={48}
                {...form.field(path)}
              />
            ))}
            <Notice>{form.errors.escalateAfterSeconds}</Notice>
          </SectionCard>
        </Stack>
        <SectionCard title={t('plant.time')} help={t('plant.timeHelp')}>
          <TimeZoneSelect {...form.field('timeZone')} />
          <ShiftFields form={form} />
          <Notice kind="info">
            {plant.shiftsApplyFrom &&
              t('plant.pending', {
                date: dayjs(plant.shiftsApplyFrom).format('D MMMM'),
              })}
          </Notice>
        </SectionCard>
      </SimpleGrid>
      <FormButtons form={form} />
    </Stack>
  )
}

import { NumberInput, TextInput } from '@mantine/core'
import { newBladderInput } from '#rules/schemas/presses.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { saveRecord } from '../../services/saveRecord.js'
import { t } from '../../services/words.js'

export default function BladderDrawer({ bladder, onClose }) {
  const { code = '', size = '', cureLimit = '' } = bladder
  const form = useApiForm({
    defaults: { code, size, cureLimit, cureCount: 0 },
    schema: newBladderInput,
    save: (input) => saveRecord('/bladders', bladder, input).then(onClose),
  })
  return (
    <FormDrawer
      title={bladder.id ? t('bladders.named', { code }) : t('bladders.add')}
      form={form}
      onClose={onClose}>
      <TextInput
        label={t('common.code')}
        data-autofocus
        {...form.field('code')}
      />
      <TextInput label={t('bladders.size')} {...form.field('size')} />
      <NumberInput
        label={t('bladders.cureLimit')}
        hideControls
        {...form.field('cureLimit')}
      />
      {!bladder.id && (
        <NumberInput
          label={t('bladders.curesSoFar')}
          hideControls
          {...form.field('cureCount')}
        />
      )}
    </FormDrawer>
  )
}

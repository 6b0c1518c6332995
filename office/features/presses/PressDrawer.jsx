import { TextInput } from '@mantine/core'
import { newPressInput } from '#rules/schemas/presses.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import RetiredSwitch from '../../components/RetiredSwitch.jsx'
import useRecordForm from '../../hooks/useRecordForm.js'
import { t } from '../../services/words.js'

export default function PressDrawer({ record, onClose }) {
  const { id, code = '', line = '', retired = false } = record
  const form = useRecordForm({
    path: '/presses',
    id,
    defaults: { code, line, retired },
    schema: newPressInput,
    shared: ['line'],
    onDone: onClose,
  })
  return (
    <FormDrawer
      title={id ? t('presses.named', { code }) : t('presses.add')}
      form={form}
      onClose={onClose}>
      <TextInput
        label={t('fields.code')}
        description={t('presses.codeHelp')}
        data-autofocus
        {...form.field('code')}
      />
      <TextInput label={t('fields.line')} {...form.field('line')} />
      {id && <RetiredSwitch form={form} help={t('presses.retiredHelp')} />}
    </FormDrawer>
  )
}

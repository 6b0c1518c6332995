import { TextInput } from '@mantine/core'
import { newLocationInput } from '#rules/schemas/stock.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import RetiredSwitch from '../../components/RetiredSwitch.jsx'
import useRecordForm from '../../hooks/useRecordForm.js'
import { t } from '../../services/words.js'

export default function LocationDrawer({ record, onClose }) {
  const { id, code = '', name = '', retired = false } = record
  const form = useRecordForm({
    path: '/locations',
    id,
    defaults: { code, name, retired },
    schema: newLocationInput,
    onDone: onClose,
  })
  return (
    <FormDrawer
      title={id ? t('locations.named', { code }) : t('locations.add')}
      form={form}
      onClose={onClose}>
      <TextInput
        label={t('fields.code')}
        description={t('locations.codeHelp')}
        data-autofocus
        {...form.field('code')}
      />
      <TextInput label={t('fields.name')} {...form.field('name')} />
      {id && <RetiredSwitch form={form} help={t('locations.retiredHelp')} />}
    </FormDrawer>
  )
}

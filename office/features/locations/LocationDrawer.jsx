import { Switch, TextInput } from '@mantine/core'
import { newLocationInput } from '#rules/schemas/stock.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { saveRecord } from '../../services/saveRecord.js'
import { t } from '../../services/words.js'

export default function LocationDrawer({ location, onClose }) {
  const { id, code = '', name = '', retired = false } = location
  const form = useApiForm({
    defaults: { code, name, retired },
    schema: newLocationInput,
    save: (input) => saveRecord('/locations', location, input).then(onClose),
  })
  return (
    <FormDrawer
      title={id ? t('locations.named', { code }) : t('locations.add')}
      form={form}
      onClose={onClose}>
      <TextInput
        label={t('common.code')}
        description={t('locations.codeHelp')}
        data-autofocus
        {...form.field('code')}
      />
      <TextInput label={t('locations.name')} {...form.field('name')} />
      {id && (
        <Switch
          label={t('common.retired')}
          description={t('locations.retiredHelp')}
          {...form.field('retired', { type: 'checkbox' })}
        />
      )}
    </FormDrawer>
  )
}

import { Switch, TextInput } from '@mantine/core'
import { newPressInput } from '#rules/schemas/presses.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { saveRecord } from '../../services/saveRecord.js'
import { t } from '../../services/words.js'

export default function PressDrawer({ press, onClose }) {
  const { code = '', line = '', retired = false } = press
  const form = useApiForm({
    defaults: { code, line, retired },
    schema: newPressInput,
    save: (input) => saveRecord('/presses', press, input).then(onClose),
  })
  return (
    <FormDrawer
      title={press.id ? t('presses.named', { code }) : t('presses.add')}
      form={form}
      onClose={onClose}>
      <TextInput
        label={t('common.code')}
        description={t('presses.codeHelp')}
        data-autofocus
        {...form.field('code')}
      />
      <TextInput label={t('presses.line')} {...form.field('line')} />
      {press.id && (
        <Switch
          label={t('common.retired')}
          description={t('presses.retiredHelp')}
          {...form.field('retired', { type: 'checkbox' })}
        />
      )}
    </FormDrawer>
  )
}

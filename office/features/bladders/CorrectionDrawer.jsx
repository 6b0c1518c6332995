import { Text, TextInput, Textarea } from '@mantine/core'
import FormDrawer from '../../components/FormDrawer.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { announceChange } from '../../services/announce.js'
import { api } from '../../services/api.js'
import { t } from '../../services/words.js'
import { corrections } from './corrections.js'

export default function CorrectionDrawer({ bladder, kind, onClose }) {
  const { path, schema } = corrections[kind]
  const { id, code, cureCount } = bladder
  const words = (key) =>
    t(`bladders.corrections.${kind}.${key}`, { code, cureCount })
  const form = useApiForm({
    defaults: { cureCount, reason: '' },
    numbers: ['cureCount'],
    schema,
    async save(input) {
      await api.post(`/bladders/${id}/${path}`, input)
      announceChange(t('common.saved', { name: code }))
      onClose()
    },
  })
  return (
    <FormDrawer
      title={words('title')}
      form={form}
      saveLabel={words('action')}
      onClose={onClose}>
      <Text size="sm">{words('help')}</Text>
      {kind === 'count' && (
        <TextInput
          inputMode="numeric"
          label={t('bladders.rightCount')}
          data-autofocus
          {...form.field('cureCount')}
        />
      )}
      <Textarea
        label={t('fields.reason')}
        description={t('bladders.reasonHelp')}
        rows={3}
        data-autofocus
        {...form.field('reason')}
      />
    </FormDrawer>
  )
}

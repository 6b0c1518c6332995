import { Checkbox, Stack, TextInput } from '@mantine/core'
import { useState } from 'react'
import { keyScopes } from '#rules/permissions.js'
import { newApiKeyInput } from '#rules/schemas/accounts.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { announceChange } from '../../services/announce.js'
import { api } from '../../services/api.js'
import { t } from '../../services/words.js'
import SecretDialog from './SecretDialog.jsx'

export default function NewKeyDrawer({ onClose }) {
  const [made, setMade] = useState(null)
  const form = useApiForm({
    defaults: { name: '', scopes: [] },
    schema: newApiKeyInput,
    async save(input) {
      setMade(await api.post('/api-keys', input))
      announceChange(t('common.saved', { name: input.name }))
    },
  })
  if (made) return <SecretDialog apiKey={made} onClose={onClose} />

  return (
    <FormDrawer
      title={t('keys.add')}
      form={form}
      saveLabel={t('keys.create')}
      onClose={onClose}>
      <TextInput
        label={t('fields.name')}
        description={t('keys.nameHelp')}
        data-autofocus
        {...form.field('name')}
      />
      <Checkbox.Group label={t('fields.scopes')} {...form.field('scopes')}>
        <Stack gap="sm" my="xs">
          {Object.keys(keyScopes).map((scope) => (
            <Checkbox
              key={scope}
              value={scope}
              label={t(`keys.scopes.${scope}.label`)}
              description={t(`keys.scopes.${scope}.help`)}
            />
          ))}
        </Stack>
      </Checkbox.Group>
    </FormDrawer>
  )
}

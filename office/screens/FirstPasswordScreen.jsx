import { Anchor, PasswordInput } from '@mantine/core'
import { passwordChangeInput } from '#rules/schemas/accounts.js'
import NewPasswordInput from '../components/NewPasswordInput.jsx'
import useApiForm from '../hooks/useApiForm.js'
import { api } from '../services/api.js'
import { signOut } from '../services/session.js'
import { setToken } from '../services/token.js'
import { t } from '../services/words.js'
import AccessCard from './AccessCard.jsx'
import AccountHint from './AccountHint.jsx'

export default function FirstPasswordScreen({ user }) {
  const form = useApiForm({
    defaults: { currentPassword: '', newPassword: '' },
    schema: passwordChangeInput,
    save: async (input) =>
      setToken((await api.post('/auth/password', input)).token),
  })
  return (
    <AccessCard
      title={t('access.reset.title')}
      intro={t('access.firstPasswordIntro')}
      form={form}
      submitLabel={t('access.savePassword')}
      footer={
        <Anchor component="button" size="sm" onClick={signOut}>
          {t('access.signOut')}
        </Anchor>
      }>
      <AccountHint email={user.email} />
      <PasswordInput
        label={t('access.startingPassword')}
        autoComplete="current-password"
        autoFocus
        {...form.field('currentPassword')}
      />
      <NewPasswordInput {...form.field('newPassword')} />
    </AccessCard>
  )
}

import { Anchor, PasswordInput, TextInput } from '@mantine/core'
import { Link } from 'react-router'
import { signInInput } from '#rules/schemas/accounts.js'
import useApiForm from '../hooks/useApiForm.js'
import { signIn } from '../services/session.js'
import { t } from '../services/words.js'
import AccessCard from './AccessCard.jsx'

export default function SignInScreen() {
  const form = useApiForm({
    defaults: { email: '', password: '' },
    schema: signInInput,
    save: signIn,
  })
  return (
    <AccessCard
      title={t('common.backOffice')}
      intro={t('access.signInIntro')}
      form={form}
      submitLabel={t('access.signIn')}
      footer={
        <Anchor component={Link} to="/forgot" size="sm">
          {t('access.forgot.link')}
        </Anchor>
      }>
      <TextInput
        type="email"
        label={t('access.email')}
        autoComplete="username"
        autoFocus
        {...form.field('email')}
      />
      <PasswordInput
        label={t('access.password')}
        autoComplete="current-password"
        {...form.field('password')}
      />
    </AccessCard>
  )
}

import { Group, PasswordInput } from '@mantine/core'
import EmailInput from '../components/EmailInput.jsx'
import TextLink from '../components/TextLink.jsx'
import useApiForm from '../hooks/useApiForm.js'
import { signIn } from '../services/session.js'
import { t } from '../services/words.js'
import AccessCard from './AccessCard.jsx'

// Only the server checks this form, so that the first page loads no schema library.
export default function SignInScreen() {
  const form = useApiForm({
    defaults: { email: '', password: '' },
    save: signIn,
  })
  return (
    <AccessCard
      title={t('common.backOffice')}
      intro={t('access.signInIntro')}
      form={form}
      submitLabel={t('access.signIn')}
      footer={
        <Group gap="xl">
          <TextLink to="/forgot">{t('access.forgot.link')}</TextLink>
          <TextLink component="a" href="/">
            {t('access.notAnAdmin')}
          </TextLink>
        </Group>
      }>
      <EmailInput autoFocus {...form.field('email')} />
      <PasswordInput
        label={t('access.password')}
        autoComplete="current-password"
        {...form.field('password')}
      />
    </AccessCard>
  )
}

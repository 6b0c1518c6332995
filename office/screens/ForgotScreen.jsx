import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { forgotInput } from '#rules/schemas/accounts.js'
import EmailInput from '../components/EmailInput.jsx'
import TextLink from '../components/TextLink.jsx'
import useApiForm from '../hooks/useApiForm.js'
import { api } from '../services/api.js'
import { queryClient } from '../services/queryClient.js'
import { t } from '../services/words.js'
import AccessCard from './AccessCard.jsx'

export default function ForgotScreen() {
  const health = useQuery({ queryKey: ['/health'] }, queryClient)
  const [isSent, setIsSent] = useState(false)
  const form = useApiForm({
    defaults: { email: '' },
    schema: forgotInput,
    save: (input) =>
      api.post('/auth/forgot', input).then(() => setIsSent(true)),
  })
  const frame = {
    title: t('access.forgot.title'),
    footer: <TextLink to="/">{t('access.backToSignIn')}</TextLink>,
  }
  if (health.data?.sendsMail === false)
    return <AccessCard {...frame} intro={t('access.forgot.noMail')} />
  if (isSent) return <AccessCard {...frame} intro={t('access.forgot.sent')} />
  return (
    <AccessCard
      {...frame}
      intro={t('access.forgot.intro')}
      form={form}
      submitLabel={t('access.forgot.submit')}>
      <EmailInput autoFocus {...form.field('email')} />
    </AccessCard>
  )
}

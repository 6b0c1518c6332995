import { Button } from '@mantine/core'
import { useState } from 'react'
import { useLocation } from 'react-router'
import { resetInput } from '#rules/schemas/accounts.js'
import NewPasswordInput from '../components/NewPasswordInput.jsx'
import TextLink from '../components/TextLink.jsx'
import useApiForm from '../hooks/useApiForm.js'
import { api } from '../services/api.js'
import { t } from '../services/words.js'
import AccessCard from './AccessCard.jsx'
import AccountHint from './AccountHint.jsx'

// Finishes an invitation or a reset, for a user of any role.
export default function ChoosePasswordScreen({ occasion }) {
  const code = useLocation().hash.slice(1)
  const [isDone, setIsDone] = useState(false)
  const form = useApiForm({
    defaults: { password: '' },
    schema: resetInput,
    toInput: (values) => ({ ...values, code }),
    save: (input) => api.post('/auth/reset', input).then(() => setIsDone(true)),
  })

  if (isDone) {
    return (
      <AccessCard
        title={t('access.done.title')}
        intro={t('access.done.intro')}
        footer={<TextLink to="/">{t('access.done.office')}</TextLink>}>
        <Button component="a" href="/" size="lg" fz="md">
          {t('access.done.app')}
        </Button>
      </AccessCard>
    )
  }
  const frame = {
    title: t(`access.${occasion}.title`),
    footer: <TextLink to="/forgot">{t('access.askAgain')}</TextLink>,
  }
  if (!code) return <AccessCard {...frame} intro={t('errors.code_invalid')} />
  return (
    <AccessCard
      {...frame}
      intro={t(`access.${occasion}.intro`)}
      form={form}
      submitLabel={t('access.savePassword')}>
      <AccountHint />
      <NewPasswordInput autoFocus size="md" {...form.field('password')} />
    </AccessCard>
  )
}

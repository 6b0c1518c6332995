import { useState } from 'react'
import { forgotInput } from '#rules/schemas/accounts.js'
import EmptyState from '../components/EmptyState'
import SaveButton from '../components/SaveButton'
import Screen from '../components/Screen'
import Text from '../components/Text'
import { t } from '../contexts/language'
import useAnswer from '../hooks/useAnswer'
import useForm from '../hooks/useForm'
import { api } from '../services/api'
import EmailField from './EmailField'

const outcomeIcons = { noMail: 'call-outline', sent: 'mail-unread-outline' }

export default function ForgotPasswordScreen({ navigation, route }) {
  const health = useAnswer('/health', null, { persister: undefined })
  const [isSent, setIsSent] = useState(false)
  const form = useForm({
    defaults: { email: route.params?.email ?? '' },
    schema: forgotInput,
    save: (input) =>
      api.post('/auth/forgot', input).then(() => setIsSent(true)),
  })
  const outcome = health.data?.sendsMail === false ? 'noMail' : isSent && 'sent'

  return (
    <Screen
      scroll
      title={t('forgot.title')}
      footer={
        !outcome && <SaveButton form={form} label={t('forgot.submit')} />
      }>
      {outcome ? (
        <EmptyState
          icon={outcomeIcons[outcome]}
          title={t(`forgot.${outcome}.title`)}
          message={t(`forgot.${outcome}.message`, {
            email: form.values.email.trim(),
          })}
          action={{
            label: t('forgot.backToSignIn'),
            onPress: () => navigation.popTo('SignIn'),
          }}
        />
      ) : (
        <>
          <Text>{t('forgot.intro')}</Text>
          <EmailField
            {...form.field('email')}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
        </>
      )}
    </Screen>
  )
}

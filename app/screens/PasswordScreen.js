import {
  MIN_PASSWORD_LENGTH,
  passwordChangeInput,
} from '#rules/schemas/accounts.js'
import Button from '../components/Button'
import PasswordField from '../components/PasswordField'
import SaveButton from '../components/SaveButton'
import Screen from '../components/Screen'
import Text from '../components/Text'
import { t } from '../contexts/language'
import useForm from '../hooks/useForm'
import { changePassword, signOut } from '../services/session'
import { toast } from '../services/toast'

// Serves both the first, required change and any later one.
export default function PasswordScreen({ navigation, route }) {
  const isFirst = route.name === 'FirstPassword'
  const words = isFirst ? 'password.first' : 'password.later'
  const form = useForm({
    defaults: { currentPassword: '', newPassword: '' },
    schema: passwordChangeInput,
    async save(passwords) {
      await changePassword(passwords)
      toast(t('password.changed'))
      if (!isFirst) navigation.goBack()
    },
  })

  return (
    <Screen
      scroll
      title={t(`${words}.title`)}
      actions={
        isFirst && (
          <Button kind="link" label={t('me.signOut')} onPress={signOut} />
        )
      }
      footer={<SaveButton form={form} label={t('password.submit')} />}>
      <Text>{t(`${words}.intro`)}</Text>
      <PasswordField
        label={t(`${words}.current`)}
        autoComplete="current-password"
        {...form.field('currentPassword')}
      />
      <PasswordField
        label={t('password.new')}
        hint={t('errors.too_short', { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
    </Screen>
  )
}

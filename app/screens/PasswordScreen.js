import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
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
import { useSession } from '../contexts/session'
import useForm from '../hooks/useForm'
import { changePassword, signOut } from '../services/session'
import { toast } from '../services/toast'
import { space } from '../styles/theme'
import EmailField from './EmailField'

// Serves both the first, required change and any later one.
export default function PasswordScreen({ navigation, route }) {
  const isFirst = route.name === 'FirstPassword'
  const words = isFirst ? 'password.first' : 'password.later'
  const email = useSession(({ user }) => user?.email)
  const [justTyped] = useState(useSession.getState().startingPassword)
  const form = useForm({
    defaults: { currentPassword: justTyped ?? '', newPassword: '' },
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
      <View role="form" style={styles.fields}>
        {/* Tells a password manager whose password this is. */}
        <EmailField readOnly value={email} />
        {!justTyped && (
          <PasswordField
            label={t(`${words}.current`)}
            autoComplete="current-password"
            {...form.field('currentPassword')}
          />
        )}
        <PasswordField
          label={t('password.new')}
          hint={t('errors.too_short', { limit: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          onSubmitEditing={form.submit}
          {...form.field('newPassword')}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({ fields: { gap: space.lg } })

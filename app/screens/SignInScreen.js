import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { signInInput } from '#rules/schemas/accounts.js'
import { languageNames } from '#rules/translator.js'
import Button from '../components/Button'
import Entrance from '../components/Entrance'
import Logo from '../components/Logo'
import Notice from '../components/Notice'
import Page from '../components/Page'
import PasswordField from '../components/PasswordField'
import Text from '../components/Text'
import { currentLanguage, t } from '../contexts/language'
import { useSession } from '../contexts/session'
import useForm from '../hooks/useForm'
import { askForLanguage } from '../services/language'
import { signIn } from '../services/session'
import { colors, layout, space } from '../styles/theme'
import { errorText } from '../utils/errorText'
import EmailField from './EmailField'

export default function SignInScreen({ navigation }) {
  const { top } = useSafeAreaInsets()
  const { serverUrl, endedBy } = useSession()
  const password = useRef()
  const form = useForm({
    defaults: { email: '', password: '' },
    schema: signInInput,
    save: serverUrl ? signIn : () => navigation.navigate('Server'),
  })
  const problem =
    form.failure?.text ?? (endedBy && errorText({ code: endedBy }))
  const isUnreachable = form.failure?.code === 'connection_needed'

  return (
    <Page scroll top={<View style={{ height: top }} />}>
      <View role="form" style={styles.middle}>
        <Entrance style={styles.brand}>
          <Logo />
          <Text role="heading" variant="brand">
            Treadshift
          </Text>
          <Text color={colors.muted} style={layout.balanced}>
            {t('signIn.tagline')}
          </Text>
        </Entrance>
        <Entrance turn={1}>
          <EmailField
            {...form.field('email')}
            enterKeyHint="next"
            onSubmitEditing={() => password.current.focus()}
          />
        </Entrance>
        <Entrance turn={2}>
          <PasswordField
            ref={password}
            label={t('signIn.password')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...form.field('password')}
          />
        </Entrance>
        {problem && (
          <Notice
            title={problem}
            message={
              isUnreachable && t('server.unreachable', { address: serverUrl })
            }
          />
        )}
        <Entrance turn={3} style={styles.actions}>
          <Button
            label={t('signIn.submit')}
            busy={form.isSaving}
            onPress={form.submit}
          />
          <Button
            kind="link"
            label={t('signIn.forgot')}
            onPress={() =>
              navigation.navigate('ForgotPassword', {
                email: form.values.email,
              })
            }
          />
        </Entrance>
      </View>
      <View style={[layout.spread, styles.foot]}>
        <Button
          kind="link"
          icon="business-outline"
          label={t('server.title')}
          onPress={() => navigation.navigate('Server')}
        />
        <Button
          kind="link"
          icon="language"
          label={languageNames[currentLanguage()]}
          onPress={askForLanguage}
        />
      </View>
    </Page>
  )
}

const column = {
  width: '100%',
  maxWidth: 420,
  alignSelf: 'center',
  paddingHorizontal: space.md,
}

const styles = StyleSheet.create({
  middle: { ...column, flexGrow: 1, justifyContent: 'center', gap: space.lg },
  brand: { alignItems: 'center', gap: space.xs, marginBottom: space.xl },
  actions: { gap: space.sm, marginTop: space.sm },
  foot: { ...column, flexWrap: 'wrap', rowGap: 0 },
})

import Field from '../components/Field'
import { t } from '../contexts/language'

export default function EmailField(props) {
  return (
    <Field
      label={t('signIn.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}

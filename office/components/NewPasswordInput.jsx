import { PasswordInput } from '@mantine/core'
import { MIN_PASSWORD_LENGTH } from '#rules/schemas/accounts.js'
import { t } from '../services/words.js'

export default function NewPasswordInput(props) {
  return (
    <PasswordInput
      label={t('access.newPassword')}
      description={
        !props.error && t('errors.too_short', { limit: MIN_PASSWORD_LENGTH })
      }
      autoComplete="new-password"
      {...props}
    />
  )
}

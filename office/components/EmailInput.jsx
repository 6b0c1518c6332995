import { TextInput } from '@mantine/core'
import { t } from '../services/words.js'

export default function EmailInput(props) {
  return (
    <TextInput
      type="email"
      label={t('fields.email')}
      autoComplete="username"
      {...props}
    />
  )
}

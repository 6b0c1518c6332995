import { useState } from 'react'
import { t } from '../contexts/language'
import { colors } from '../styles/theme'
import Field from './Field'
import IconButton from './IconButton'

export default function PasswordField(props) {
  const [isShown, setIsShown] = useState(false)
  return (
    <Field
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'common.hideTyping' : 'common.showTyping')}
          color={colors.muted}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  )
}

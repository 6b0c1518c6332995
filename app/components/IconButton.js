import { StyleSheet } from 'react-native'
import { sizes } from '../styles/theme'
import Icon from './Icon'
import Touchable from './Touchable'

export default function IconButton({
  icon,
  label,
  color,
  size = 24,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
})

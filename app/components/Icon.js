import Ionicons from '@expo/vector-icons/Ionicons'
import { colors } from '../styles/theme'

export default function Icon({ name, size = 20, color = colors.text, style }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={color} style={style} />
  )
}

import Ionicons from '@expo/vector-icons/Ionicons'
import { memo } from 'react'
import { colors } from '../styles/theme'

function Icon({ name, size = 20, color = colors.text, style }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={color} style={style} />
  )
}

export default memo(Icon)

import { Pressable } from 'react-native'
import { layout } from '../styles/theme'

// Whatever can be tapped: it has a role, and shows that it was pressed.
export default function Touchable({ style, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && layout.pressed]}
      {...props}
    />
  )
}

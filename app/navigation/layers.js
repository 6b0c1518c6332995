// What holds a screen or a pane, and keeps its state while it `isHidden`.
import { Activity } from 'react'
import { View } from 'react-native'
import { layout } from '../styles/theme'

// The system's own stack hides a covered screen.
export const ScreenLayer = ({ children }) => (
  <View style={layout.fill}>{children}</View>
)

export const PaneLayer = ({ isHidden, children }) => (
  <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>
)

import Animated, { FadeInDown } from 'react-native-reanimated'

// Fades its content in, in its `turn`. Reanimated skips this when the system asks for less motion.
export default function Entrance({ turn = 0, ...props }) {
  return (
    <Animated.View
      entering={FadeInDown.duration(250).delay(turn * 80)}
      {...props}
    />
  )
}

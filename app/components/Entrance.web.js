import { StyleSheet, View } from 'react-native'

const wantsLessMotion = matchMedia('(prefers-reduced-motion: reduce)').matches

// The browser's own animation, as Reanimated would be a fifth of the web bundle.
export default function Entrance({ turn = 0, style, ...props }) {
  const motion = [styles.entering, { animationDelay: `${turn * 80}ms` }]
  return <View style={[!wantsLessMotion && motion, style]} {...props} />
}

const styles = StyleSheet.create({
  entering: {
    animationKeyframes: { from: { opacity: 0, transform: 'translateY(25px)' } },
    animationDuration: '250ms',
    animationFillMode: 'backwards',
  },
})

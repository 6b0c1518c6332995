import { StyleSheet, View } from 'react-native'
import { t } from '../contexts/language'
import { layout, space } from '../styles/theme'
import Card from './Card'
import IconButton from './IconButton'

const Arrow = ({ onPress, ...button }) => (
  <IconButton
    disabled={!onPress}
    onPress={onPress}
    style={!onPress && styles.spent}
    {...button}
  />
)

// An arrow with nowhere to go is dimmed.
export default function Stepper({ onEarlier, onLater, style, children }) {
  return (
    <Card style={[styles.stepper, style]}>
      <Arrow
        icon="chevron-back"
        label={t('common.earlier')}
        onPress={onEarlier}
      />
      <View style={layout.fill}>{children}</View>
      <Arrow
        icon="chevron-forward"
        label={t('common.later')}
        onPress={onLater}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
  },
  spent: { opacity: 0.3 },
})

import { StyleSheet } from 'react-native'
import { colors, space } from '../styles/theme'
import Button from './Button'

export default function FloatingButton({ icon = 'add', ...props }) {
  return <Button icon={icon} style={styles.floating} {...props} />
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    paddingHorizontal: 20,
    borderRadius: 16,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
})

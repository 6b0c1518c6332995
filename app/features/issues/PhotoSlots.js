import { StyleSheet, View } from 'react-native'
import { MAX_PHOTOS } from '#rules/issues.js'
import { layout, radii, sizes } from '../../styles/theme'

// Lays `slots` out as equal boxes in one row, never fewer than an issue's photos.
export default function PhotoSlots({ slots }) {
  return (
    <View style={layout.row}>
      {Array.from(
        { length: Math.max(MAX_PHOTOS, slots.length) },
        (_, index) => (
          <View key={index} style={styles.slot}>
            {slots[index]}
          </View>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    aspectRatio: 4 / 3,
    minHeight: sizes.photo,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
})

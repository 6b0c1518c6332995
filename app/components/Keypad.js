import * as Haptics from 'expo-haptics'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'
import { t } from '../contexts/language'
import { colors, fonts, radii, sizes, space } from '../styles/theme'

export const ERASE = 'erase'

// Keys that share all the room there is. `onKey` gets a character, or ERASE.
// With no `decimalMark`, it types whole numbers.
function Keypad({ onKey, decimalMark }) {
  const lastRow = [decimalMark, '0', ERASE].filter(Boolean)
  const rows = [[...'123'], [...'456'], [...'789'], lastRow]
  const names = {
    [decimalMark]: t('keypad.decimalMark'),
    [ERASE]: t('keypad.erase'),
  }

  function press(key) {
    Haptics.selectionAsync()
    onKey(key)
  }

  return (
    <View style={styles.keypad}>
      {rows.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={names[key] ?? key}
              onPress={() => press(key)}
              style={[
                styles.key,
                key in names && styles.quiet,
                key === '0' && !decimalMark && styles.wide,
              ]}>
              {key === ERASE ? (
                <Icon name="backspace-outline" size={32} />
              ) : (
                <Text style={styles.digit}>{key}</Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  )
}

export default memo(Keypad)

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, gap: space.sm },
  row: {
    flexGrow: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    gap: space.sm,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  wide: { flexGrow: 2, flexBasis: space.sm },
  quiet: { backgroundColor: colors.card },
  digit: { fontFamily: fonts.strong, fontSize: 32, lineHeight: 40 },
})

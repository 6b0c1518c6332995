import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallow } from 'zustand/shallow'
import { layout } from '../../styles/theme'
import PressTile from './PressTile'

function PressRow({ presses, columns, onOpen }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} style={layout.fill}>
          {presses[column] && (
            <PressTile press={presses[column]} onOpen={onOpen} />
          )}
        </View>
      ))}
    </View>
  )
}

// A cure on one press redraws only that press's row.
export default memo(
  PressRow,
  (a, b) => a.columns === b.columns && shallow(a.presses, b.presses)
)

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 10 } })

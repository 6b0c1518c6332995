import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import FloatingButton from '../../components/FloatingButton'
import List from '../../components/List'
import Section from '../../components/Section'
import { t } from '../../contexts/language'
import { layout } from '../../styles/theme'
import GridHeader from './GridHeader'
import PressTile from './PressTile'
import usePressGrid from './usePressGrid'

export default function PressGridPane() {
  const navigation = useNavigation()
  const grid = usePressGrid()
  const hasPresses = grid.lines.length > 0
  const open = useCallback(
    ({ id }) => navigation.navigate('Press', { id }),
    [navigation]
  )

  function drawRow({ item: { line, presses } }) {
    if (!presses) return <Section title={t('presses.line', { line })} />
    return (
      <View style={styles.row}>
        {Array.from({ length: grid.columns }, (_, column) => (
          <View key={column} style={layout.fill}>
            {presses[column] && (
              <PressTile press={presses[column]} onOpen={open} />
            )}
          </View>
        ))}
      </View>
    )
  }

  return (
    <>
      <List
        wide
        query={grid.query}
        items={grid.rows}
        getItemType={(row) => (row.presses ? 'presses' : 'line')}
        renderItem={drawRow}
        header={hasPresses && <GridHeader grid={grid} onOpen={open} />}
        empty={
          hasPresses
            ? {
                icon: 'search',
                title: t('presses.noMatch'),
                action: {
                  label: t('common.clearFilters'),
                  onPress: grid.clearFilters,
                },
              }
            : {
                icon: 'grid-outline',
                title: t('presses.emptyTitle'),
                message: t('presses.emptyMessage'),
              }
        }
      />
      <FloatingButton
        label={t('issues.report')}
        onPress={() => navigation.navigate('ReportIssue')}
      />
    </>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 10 } })

import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import FloatingButton from '../../components/FloatingButton'
import List from '../../components/List'
import Section from '../../components/Section'
import { t } from '../../contexts/language'
import GridHeader from './GridHeader'
import PressRow from './PressRow'
import { noPressesYet } from './looks'
import usePressGrid from './usePressGrid'

export default function PressGridPane() {
  const navigation = useNavigation()
  const grid = usePressGrid()
  const hasPresses = grid.lines.length > 0
  const open = useCallback(
    ({ id }) => navigation.navigate('Press', { id }),
    [navigation]
  )

  const { columns } = grid
  const drawRow = useCallback(
    ({ item: { line, presses } }) =>
      presses ? (
        <PressRow presses={presses} columns={columns} onOpen={open} />
      ) : (
        <Section title={t('presses.line', { line })} />
      ),
    [columns, open]
  )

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
            : noPressesYet()
        }
      />
      <FloatingButton
        label={t('issues.report')}
        onPress={() => navigation.navigate('ReportIssue')}
      />
    </>
  )
}

import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Card from '../../components/Card'
import CardList from '../../components/CardList'
import SearchField from '../../components/SearchField'
import Sheet from '../../components/Sheet'
import { t } from '../../contexts/language'
import SpareRow from './SpareRow'
import { codeMatches } from './gridFilters'

export default function SparePicker({ spares, chosenId, onChoose, onClose }) {
  const [search, setSearch] = useState('')
  const matches = [...spares.sameSize, ...spares.otherSizes].filter(
    ({ code, size }) => codeMatches(search, code, size)
  )
  return (
    <Sheet title={t('pressEdit.spares')} onClose={onClose}>
      <CardList
        query={spares.query}
        items={matches}
        renderItem={({ item }) => (
          <Card style={styles.spare}>
            <SpareRow
              bladder={item}
              isChosen={item.id === chosenId}
              onChoose={onChoose}
            />
          </Card>
        )}
        header={
          <SearchField
            label={t('pressEdit.searchSpares')}
            value={search}
            onChange={setSearch}
          />
        }
        empty={{ icon: 'search', title: t('pressEdit.noSpareMatch') }}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ spare: { flexGrow: 1, paddingVertical: 2 } })

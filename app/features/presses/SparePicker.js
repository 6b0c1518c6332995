import { useState } from 'react'
import List from '../../components/List'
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
      <List
        query={spares.query}
        items={matches}
        renderItem={({ item }) => (
          <SpareRow
            bladder={item}
            isChosen={item.id === chosenId}
            onChoose={onChoose}
          />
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

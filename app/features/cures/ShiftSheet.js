import { useState } from 'react'
import CardList from '../../components/CardList'
import FilterChips from '../../components/FilterChips'
import Screen from '../../components/Screen'
import { noPressesYet } from '../presses/looks'
import SheetFooter from './SheetFooter'
import SheetNotices from './SheetNotices'
import SheetRow from './SheetRow'
import SheetTotals from './SheetTotals'
import ShiftStepper from './ShiftStepper'
import TotalPad from './TotalPad'
import { dropFromDraft } from './drafts'
import useCureSheet from './useCureSheet'
import useRowFilter from './useRowFilter'

export default function ShiftSheet({ title, ...choice }) {
  const { shift, onChoose } = choice
  const { query, rows, draft, type } = useCureSheet(shift)
  const { shown, chips } = useRowFilter(rows)
  const [openId, setOpenId] = useState(null)
  const openIndex = shown.findIndex(({ id }) => id === openId)

  function open(row) {
    // From here on, the start of the next shift must not turn the page.
    onChoose(shift)
    if (!shown.some(({ id }) => id === row.id)) chips.onChange(null)
    setOpenId(row.id)
  }

  const header = (
    <>
      <ShiftStepper {...choice} />
      <SheetNotices draft={draft} {...choice} />
      {rows.length > 0 && <SheetTotals rows={shown} />}
      {chips.options.length > 1 && <FilterChips {...chips} />}
    </>
  )
  const footer = shown.length > 0 && (
    <SheetFooter
      shift={shift}
      rows={rows}
      draft={draft}
      onOpen={open}
      onStart={() => open(shown.find(({ isBlank }) => isBlank) ?? shown[0])}
    />
  )

  return (
    <Screen title={title} footer={footer}>
      <CardList
        query={query}
        items={shown}
        renderItem={({ item }) => (
          <SheetRow row={item} onPress={() => open(item)} />
        )}
        header={header}
        empty={noPressesYet()}
      />
      {openIndex >= 0 && (
        <TotalPad
          rows={shown}
          index={openIndex}
          onType={type}
          onUndo={(row) => dropFromDraft(shift, [row])}
          onMove={(row) => setOpenId(row?.id)}
        />
      )}
    </Screen>
  )
}

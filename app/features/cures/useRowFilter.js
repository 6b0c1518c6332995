import { useState } from 'react'
import { t } from '../../contexts/language'
import { linesOf } from '../presses/gridFilters'
import useAllLinesChip from '../presses/useAllLinesChip'

const TYPED = Symbol('typed')

// Narrows a sheet to one line, or to the rows not saved yet. `chips` are FilterChips' props.
export default function useRowFilter(rows) {
  const [value, onChange] = useState(null)
  const typed = rows.filter((row) => row.typed)
  if (value === TYPED && typed.length === 0) onChange(null)

  const lines = linesOf(rows)
  const options = [
    useAllLinesChip(),
    typed.length > 0 && {
      value: TYPED,
      label: t('cureSheet.onlyTyped', { rows: typed.length }),
    },
    ...lines.map((line) => lines.length > 1 && { value: line, label: line }),
  ].filter(Boolean)

  return {
    shown:
      value === TYPED
        ? typed
        : rows.filter(({ line }) => !value || line === value),
    chips: { label: t('presses.lines'), options, value, onChange },
  }
}

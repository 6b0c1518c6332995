import { useCallback, useMemo, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { counters, gridRows, linesOf, pressMatches } from './gridFilters'
import usePresses from './usePresses'

const TILE_WIDTH = 190
const noFilters = { line: null, counter: null, search: '' }

export default function usePressGrid() {
  const query = usePresses()
  const [filters, setFilters] = useState(noFilters)
  const columns = Math.max(
    2,
    Math.floor(useWindowDimensions().width / TILE_WIDTH)
  )

  const view = useMemo(() => {
    const presses = query.data ?? []
    const { line, counter, search } = filters
    const onLine = presses.filter((press) => !line || press.line === line)
    const shown = onLine.filter(
      (press) =>
        (!counter || counters[counter].counts(press)) &&
        pressMatches(press, search)
    )
    return {
      lines: linesOf(presses),
      onLine,
      shown,
      rows: gridRows(shown, columns),
    }
  }, [query.data, filters, columns])

  const filter = useCallback(
    (changes) => setFilters((before) => ({ ...before, ...changes })),
    []
  )

  return {
    ...view,
    query,
    columns,
    filters,
    filter,
    clearFilters: () => setFilters(noFilters),
  }
}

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

  const { data: presses } = query
  const { line, counter, search } = filters
  const lines = useMemo(() => linesOf(presses ?? []), [presses])
  const onLine = useMemo(
    () => presses?.filter((press) => !line || press.line === line) ?? [],
    [presses, line]
  )
  const view = useMemo(() => {
    const shown = onLine.filter(
      (press) =>
        (!counter || counters[counter].counts(press)) &&
        pressMatches(press, search)
    )
    return { shown, rows: gridRows(shown, columns) }
  }, [onLine, counter, search, columns])

  const filter = useCallback(
    (changes) => setFilters((before) => ({ ...before, ...changes })),
    []
  )

  return {
    ...view,
    lines,
    onLine,
    query,
    columns,
    filters,
    filter,
    clearFilters: () => setFilters(noFilters),
  }
}

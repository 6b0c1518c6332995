import { useDebouncedValue } from '@mantine/hooks'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

const PAGE_SIZE = 25

// A list that the server searches, sorts and pages.
export default function useTable(path, filters, firstSorting) {
  const [search, setSearch] = useState('')
  const [q] = useDebouncedValue(search, 200)
  const [sorting, setSorting] = useState(firstSorting)
  const params = { q: q || undefined, ...sorting, ...filters }

  // The cursors of the pages so far hold only for the same search, sort and filters.
  const view = JSON.stringify([path, params])
  const [trail, setTrail] = useState({ view, cursors: [] })
  const cursors = trail.view === view ? trail.cursors : []

  const query = useQuery({
    queryKey: [path, { limit: PAGE_SIZE, ...params, after: cursors.at(-1) }],
    placeholderData: keepPreviousData,
  })
  const next = !query.isPlaceholderData && query.data?.next

  return {
    query,
    search,
    setSearch,
    sorting,
    sortBy: (sort) =>
      setSorting({
        sort,
        order:
          sort === sorting.sort && sorting.order === 'asc' ? 'desc' : 'asc',
      }),
    pageNumber: cursors.length + 1,
    goBack:
      cursors.length > 0
        ? () => setTrail({ view, cursors: cursors.slice(0, -1) })
        : undefined,
    goOn: next
      ? () => setTrail({ view, cursors: [...cursors, next] })
      : undefined,
  }
}

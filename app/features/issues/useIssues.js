import { useMemo, useState } from 'react'
import { REFRESH_EVERY } from '../../config/settings'
import { useMay } from '../../contexts/session'
import usePages from '../../hooks/usePages'
import { useOutboxItems } from '../../services/outbox'

const noFilters = { status: null, severity: null, pressId: null }

export const pendingIssueOf = (item) => ({
  ...item.body,
  ...item.details,
  status: 'open',
  outboxItem: item,
})

// The server's issues, under those that are still in the outbox.
export default function useIssues() {
  const [filters, setFilters] = useState(noFilters)
  const sort = useMay('issues.review') ? 'urgent' : 'newest'
  const query = usePages(
    '/issues',
    { ...filters, sort },
    { refetchInterval: REFRESH_EVERY }
  )
  const queued = useOutboxItems('issue')

  const issues = useMemo(() => {
    const passes = (issue) =>
      Object.entries(filters).every(
        ([name, value]) => !value || issue[name] === value
      )
    const pending = queued.map(pendingIssueOf).filter(passes).reverse()
    const isPending = (issue) =>
      pending.some(({ clientId }) => clientId === issue.clientId)
    return [
      ...pending,
      ...(query.data ?? []).filter((issue) => !isPending(issue)),
    ]
  }, [queued, query.data, filters])

  return {
    query,
    issues,
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    filter: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(noFilters),
  }
}

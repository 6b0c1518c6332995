import { notifyManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { useIsOnline } from '../contexts/connection'
import { queryClient } from '../services/queryClient'

const cache = queryClient.getQueryCache()
const subscribe = (onChange) =>
  cache.subscribe(notifyManager.batchCalls(onChange))

function oldestAnswerInView() {
  const times = cache
    .findAll({ type: 'active', predicate: ({ meta }) => !meta?.isBackground })
    .map(({ state }) => state.dataUpdatedAt)
    .filter(Boolean)
  return times.length > 0 ? Math.min(...times) : null
}

// While offline: when the oldest answer on screen was read. A query that is not
// what the screen shows stays out of this with `meta: { isBackground: true }`.
export default function useStaleSince() {
  const isOnline = useIsOnline()
  return useSyncExternalStore(subscribe, () =>
    isOnline ? null : oldestAnswerInView()
  )
}

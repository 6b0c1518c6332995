import { keepPreviousData } from '@tanstack/react-query'
import { useCallback, useState } from 'react'
import { SECOND } from '#rules/time.js'
import { useIsOnline } from '../../contexts/connection'
import usePages from '../../hooks/usePages'
import useSettled from '../../hooks/useSettled'
import { useCatalogue } from './catalogue'
import useStaleMark from './catalogue/useStaleMark'

const PAGE_SIZE = 30
const TYPING_PAUSE = 120
// After this long with no answer, the phone's own copy is shown meanwhile.
const PATIENCE = SECOND

const statusOf = (catalogue) => catalogue.status()

// The catalogue's matches, in the shape of a paged query.
function useStoredPages(q, low, isWanted) {
  const matches = useCatalogue(
    useCallback(
      (catalogue) => (isWanted ? catalogue.search({ q, low }) : []),
      [q, low, isWanted]
    )
  )
  const [shown, setShown] = useState({ q, count: PAGE_SIZE })
  const count = shown.q === q ? shown.count : PAGE_SIZE
  return {
    data: matches.slice(0, count),
    hasNextPage: matches.length > count,
    fetchNextPage: () => setShown({ q, count: count + PAGE_SIZE }),
  }
}

// Searches on the server, or on the phone when the server is away or slow. Each
// text has a query of its own, so an old answer cannot replace a newer one.
export default function useProductSearch(typed, low) {
  const q = useSettled(typed.trim(), TYPING_PAUSE)
  const params = { q: q || undefined, low: low || undefined, limit: PAGE_SIZE }
  const asked = usePages('/products', params, {
    persister: undefined,
    placeholderData: keepPreviousData,
  })
  const isOnline = useIsOnline()
  const isWaiting = asked.isPending || asked.isPlaceholderData
  const isSlow = useSettled(isWaiting, PATIENCE) && isWaiting

  const status = useCatalogue(statusOf)
  const isStored = status.size > 0 && (!isOnline || asked.isError || isSlow)
  const stored = useStoredPages(q, low, isStored)
  useStaleMark(isStored ? status.syncedAt : null)

  return {
    q,
    query: isStored ? { ...stored, refetch: asked.refetch } : asked,
    isSlow: isSlow && isOnline,
    failure: isStored &&
      isOnline &&
      asked.isError && { query: asked, since: status.syncedAt },
    mayMiss: isStored && !status.isWhole,
  }
}

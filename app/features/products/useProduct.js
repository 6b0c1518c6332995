import { useCallback, useEffect } from 'react'
import { REFRESH_EVERY } from '../../config/settings'
import useAnswer from '../../hooks/useAnswer'
import { catalogue, useCatalogue } from './catalogue'
import useStaleMark from './catalogue/useStaleMark'

// The server's answer or the catalogue's copy, whichever was read later.
export default function useProduct(id) {
  const query = useAnswer(`/products/${id}`, null, {
    refetchInterval: REFRESH_EVERY,
  })
  const { stored, syncedAt } = useCatalogue(
    useCallback((held) => ({ stored: held.byId(id), ...held.status() }), [id])
  )
  const isOutdated = !query.data || syncedAt > query.dataUpdatedAt
  const isStored = Boolean(stored) && isOutdated
  const product = isStored ? stored : query.data
  useStaleMark(isStored ? syncedAt : null)

  // In the catalogue, an old answer would pass for as fresh as the last sync.
  const mayKeep = isStored || !isOutdated
  useEffect(() => {
    if (!mayKeep) return
    // The search underneath then lists it as recent, which need not hold up this screen.
    const timer = setTimeout(() => catalogue().noteUse(product))
    return () => clearTimeout(timer)
  }, [mayKeep, product])

  return { query, product, readAt: isStored ? syncedAt : query.dataUpdatedAt }
}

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
  const isStored = stored && (!query.data || syncedAt > query.dataUpdatedAt)
  const product = isStored ? stored : query.data
  useStaleMark(isStored ? syncedAt : null)

  useEffect(() => {
    if (product) catalogue().noteUse(product)
  }, [product])

  return { query, product }
}

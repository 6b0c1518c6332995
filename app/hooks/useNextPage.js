import { useEffect, useEffectEvent, useState } from 'react'

// Gives a function that asks for a list's next page. The wish stands until the list
// has grown, as a refresh and a next page would each cancel the other.
export default function useNextPage(query) {
  const length = query.data?.length
  const [askedAt, setAskedAt] = useState(null)
  if (askedAt !== null && askedAt !== length) setAskedAt(null)

  const isDue =
    askedAt !== null && query.hasNextPage && !query.isFetching && !query.error
  const readOn = useEffectEvent(() => query.fetchNextPage())
  useEffect(() => {
    if (isDue) readOn()
  }, [isDue, askedAt])

  return () => query.hasNextPage && setAskedAt(length)
}

import { useEffect, useMemo } from 'react'
import { installObstacle } from '#rules/bladders.js'
import { identityKey } from '#rules/text.js'
import useAnswer from '../../hooks/useAnswer'
import usePages from '../../hooks/usePages'

const leastUsedFirst = (a, b) => a.cureCount - b.cureCount

// The bladders in stock, with those of the press's own size apart from the rest.
export default function useSpares(press) {
  const query = usePages('/bladders', { state: 'stock', limit: 500 })
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage()
  }, [hasNextPage, isFetching, isError, fetchNextPage])

  const last = useAnswer(`/presses/${press.id}/last-size`, null, {
    enabled: !press.bladder,
  })
  const size = press.bladder?.size ?? last.data?.size

  const groups = useMemo(() => {
    const fits = (bladder) =>
      !size || identityKey(bladder.size) === identityKey(size)
    const spares = data ?? []
    const usableFirst = [
      ...spares.filter((spare) => !installObstacle(spare)).sort(leastUsedFirst),
      ...spares.filter(installObstacle),
    ]
    return {
      fits,
      sameSize: usableFirst.filter(fits),
      otherSizes: usableFirst.filter((spare) => !fits(spare)),
    }
  }, [data, size])

  return { query, size, ...groups }
}

import debounce from 'lodash.debounce'
import { useEffect } from 'react'
import { useIsInView } from '../../contexts/inView'
import { onLiveEvent } from '../../services/liveEvents'
import { stopAll } from '../../utils/stopAll'

const GATHER = 400

// Reloads `query` when a count changes: the one with `id`, or else any.
export default function useCountEvents({ refetch }, id) {
  const isInView = useIsInView()
  useEffect(() => {
    if (!isInView) return
    let reading = null
    // A read under way may have missed the change, but on a slow line it must get to finish.
    async function readAgain() {
      await reading
      reading = refetch({ cancelRefetch: false })
    }
    const soon = debounce(readAgain, GATHER, { maxWait: GATHER })
    return stopAll([
      onLiveEvent('count', (event) => (!id || event.id === id) && soon()),
      onLiveEvent('connected', soon),
      soon.cancel,
    ])
  }, [id, refetch, isInView])
}

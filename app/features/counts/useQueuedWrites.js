import { useEffect, useState } from 'react'
import { shallow } from 'zustand/shallow'
import { useOutbox } from '../../services/outbox'

const queuedFor = (id) =>
  useOutbox.getState().items.filter(({ group }) => group === id)

// A count's items in the outbox, a frame late: the keypad closes before a long count is joined anew.
export default function useQueuedWrites(id) {
  const [writes, setWrites] = useState(() => queuedFor(id))
  useEffect(() => {
    let frame
    function catchUp() {
      const queued = queuedFor(id)
      setWrites((known) => (shallow(known, queued) ? known : queued))
    }
    const stop = useOutbox.subscribe(() => {
      cancelAnimationFrame(frame)
      frame = requestAnimationFrame(catchUp)
    })
    catchUp()
    return () => {
      stop()
      cancelAnimationFrame(frame)
    }
  }, [id])
  return writes
}

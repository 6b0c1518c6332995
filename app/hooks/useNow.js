import { useEffect, useState } from 'react'
import { SECOND } from '#rules/time.js'
import { useIsInView } from '../contexts/inView'
import { plantNow } from '../services/clock'

const STEP = 20 * SECOND
const freshened = (last) =>
  Math.abs(plantNow() - last) > STEP / 2 ? plantNow() : last

// The time, kept fresh enough for a text that counts minutes.
export default function useNow() {
  const [now, setNow] = useState(plantNow)
  const isInView = useIsInView()
  useEffect(() => {
    if (!isInView) return
    const tick = () => setNow(freshened)
    // Out of view it has stood still, perhaps for hours.
    tick()
    const timer = setInterval(tick, STEP)
    return () => clearInterval(timer)
  }, [isInView])
  return now
}

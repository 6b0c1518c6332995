import { useEffect, useState } from 'react'
import { SECOND } from '#rules/time.js'
import { plantNow } from '../services/clock'

const STEP = 20 * SECOND
const freshened = (last) =>
  Math.abs(plantNow() - last) > STEP / 2 ? plantNow() : last

// The time, kept fresh enough for a text that counts minutes.
export default function useNow() {
  const [now, setNow] = useState(plantNow)
  useEffect(() => {
    const tick = () => setNow(freshened)
    // A hidden pane's timer has stood still, perhaps for hours.
    tick()
    const timer = setInterval(tick, STEP)
    return () => clearInterval(timer)
  }, [])
  return now
}

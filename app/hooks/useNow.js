import { useEffect, useState } from 'react'
import { SECOND } from '#rules/time.js'
import { plantNow } from '../services/clock'

// The time, kept fresh enough for a text that counts minutes.
export default function useNow() {
  const [now, setNow] = useState(plantNow)
  useEffect(() => {
    const timer = setInterval(() => setNow(plantNow()), 20 * SECOND)
    return () => clearInterval(timer)
  }, [])
  return now
}

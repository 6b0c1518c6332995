import { useEffect, useState } from 'react'
import { afterFrame } from '../utils/afterFrame'

// As on phones. The web's default draws twice as much that is out of sight.
const DISTANCE = 250

// How far past its edges a list draws. The rows in sight come first, and the
// rest in two halves, so that a tap need not wait for them all.
export default function useDrawAhead(showsRows) {
  const [isWhole, setIsWhole] = useState(false)
  useEffect(() => {
    if (showsRows) return afterFrame(() => setIsWhole(true))
  }, [showsRows])
  if (isWhole) return DISTANCE
  return showsRows ? DISTANCE / 2 : 0
}

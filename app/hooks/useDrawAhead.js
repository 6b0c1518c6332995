import { useEffect, useState } from 'react'
import { afterFrame } from '../utils/afterFrame'

// The last is as on phones. The web's default draws twice as much that is out of sight.
const DISTANCES = [0, 125, 250]

// How far past its edges a list draws. The rows in sight come first, and the
// rest a few at a time, so that a tap need not wait for them all.
export default function useDrawAhead(showsRows) {
  const [step, setStep] = useState(0)
  useEffect(() => {
    if (!showsRows || step === DISTANCES.length - 1) return
    return afterFrame(() => setStep(step + 1))
  }, [showsRows, step])
  return DISTANCES[step]
}

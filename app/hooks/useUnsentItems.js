import { useEffect, useReducer } from 'react'
import { SECOND } from '#rules/time.js'
import { useIsOnline } from '../contexts/connection'
import { useOutbox } from '../services/outbox'

// Online, most items are gone before this, and a strip would only make the page jump.
const GRACE = 2 * SECOND

// Counts the outbox items that are worth a mention.
export default function useUnsentItems() {
  const { items } = useOutbox()
  const isOnline = useIsOnline()
  const [, lookAgain] = useReducer((looks) => looks + 1, 0)

  const waiting = items.filter((item) => !item.problem)
  const age =
    waiting.length > 0 ? Math.abs(Date.now() - waiting[0].queuedAt) : GRACE
  const graceLeft = isOnline ? Math.max(0, GRACE - age) : 0

  useEffect(() => {
    if (graceLeft === 0) return
    const timer = setTimeout(lookAgain, graceLeft + 50)
    return () => clearTimeout(timer)
  }, [graceLeft])

  return {
    waiting: graceLeft > 0 ? 0 : waiting.length,
    refused: items.length - waiting.length,
  }
}

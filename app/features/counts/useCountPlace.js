import { useCallback, useState } from 'react'
import { isRunning } from '#rules/counts.js'
import { useMay } from '../../contexts/session'

// Where the user is in a count: at the scanner or the summary, with or without
// a draft on the keypad. An open count starts at the scanner.
export default function useCountPlace(count) {
  const mayEnter = useMay('counts.enter')
  const [{ chosen, draft }, setPlace] = useState({})

  const canCount = mayEnter && Boolean(count) && isRunning(count.session)
  const isOpen =
    canCount && count.session.status === 'open' && !count.queuedSubmit
  const wanted = chosen ?? (isOpen ? 'scanner' : 'summary')
  // A colleague's close takes nobody away from a half-typed quantity.
  const view = canCount || draft ? wanted : 'summary'

  const show = (next) => setPlace({ chosen: next })
  const setDraft = useCallback(
    (next) => setPlace({ chosen: view, draft: next }),
    [view]
  )

  // "Back" takes one step: from the keypad, then from the review.
  const hasStepBack = Boolean(draft) || (isOpen && view === 'summary')
  const stepBack = () => show(draft ? view : 'scanner')

  return { view, show, canCount, draft, setDraft, hasStepBack, stepBack }
}

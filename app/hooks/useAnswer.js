import { useQuery } from '@tanstack/react-query'
import { useIsInView } from '../contexts/inView'
import { withOutcome } from '../utils/withOutcome'

// Reads `path` from the server, and again whenever its screen returns to view.
export default function useAnswer(path, params, options) {
  const queryKey = params ? [path, params] : [path]
  return withOutcome(
    useQuery({ queryKey, subscribed: useIsInView(), ...options })
  )
}

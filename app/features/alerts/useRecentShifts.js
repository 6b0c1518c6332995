import { MINUTE } from '#rules/time.js'
import useAnswer from '../../hooks/useAnswer'

const NONE = []

// Newest first.
export default function useRecentShifts() {
  const { data } = useAnswer('/plant/shifts', null, {
    refetchInterval: 5 * MINUTE,
    meta: { isBackground: true },
  })
  return data?.items ?? NONE
}

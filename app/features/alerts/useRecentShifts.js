import { MINUTE } from '#rules/time.js'
import useAnswer from '../../hooks/useAnswer'
import { plantNow } from '../../services/clock'

const NONE = []

// The answer changes only when the current shift ends.
const untilNextShift = ({ state }) =>
  Math.max(MINUTE, Date.parse(state.data?.items[0]?.to) - plantNow() || 0)

// Newest first.
export default function useRecentShifts() {
  const { data } = useAnswer('/plant/shifts', null, {
    refetchInterval: untilNextShift,
    meta: { isBackground: true },
  })
  return data?.items ?? NONE
}

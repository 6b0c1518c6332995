import { UNREAD_COUNT_LIMIT } from '#rules/alerts.js'
import { REFRESH_EVERY } from '../../config/settings'
import { useConnection } from '../../contexts/connection'
import useAnswer from '../../hooks/useAnswer'
import { useIsMarked } from './readMarks'

// While the event stream is open polling is only a safety net.
export const usePollInterval = () =>
  useConnection(({ isLive }) => (isLive ? 10 : 1) * REFRESH_EVERY)

// The one source of the tab's badge, the Unread filter's count and "Mark all read".
export default function useUnreadAlerts() {
  const { data } = useAnswer('/alerts/unread', null, {
    refetchInterval: usePollInterval(),
    meta: { isBackground: true },
  })
  const isMarked = useIsMarked()
  const seqs = (data?.seqs ?? []).filter((seq) => !isMarked(seq))
  return {
    newestSeq: seqs[0],
    count: seqs.length,
    countText:
      seqs.length < UNREAD_COUNT_LIMIT
        ? String(seqs.length)
        : `${UNREAD_COUNT_LIMIT - 1}+`,
  }
}

import dayjs from 'dayjs'
import { useMemo, useState } from 'react'
import { alertTypes } from '#rules/alerts.js'
import { t } from '../../contexts/language'
import useNow from '../../hooks/useNow'
import usePages from '../../hooks/usePages'
import { formatDay } from '../../utils/format'
import { useIsMarked } from './readMarks'
import useRecentShifts from './useRecentShifts'
import { usePollInterval } from './useUnreadAlerts'

const passes = (alert, filter) =>
  filter === 'unread' ? !alert.read : alertTypes[alert.type]?.topic === filter

function periodOf({ createdAt }, now, shift) {
  if (shift && createdAt >= shift.from && now < Date.parse(shift.to))
    return t('alerts.thisShift')
  const today = dayjs(now).startOf('day')
  if (!today.isAfter(createdAt)) return t('alerts.earlierToday')
  if (!today.subtract(1, 'day').isAfter(createdAt)) return t('alerts.yesterday')
  return formatDay(createdAt)
}

// The rows of the list: alerts, with a `{ id, heading }` before each period.
export default function useAlerts() {
  const [filter, setFilter] = useState(null)
  const refetchInterval = usePollInterval()
  const all = usePages('/alerts', null, { refetchInterval })
  const filtered = usePages(
    '/alerts',
    filter === 'unread' ? { unread: true } : { topic: filter },
    {
      refetchInterval,
      enabled: Boolean(filter),
    }
  )
  // Until the server answers, which offline it never does, the stored list is filtered here.
  const query = filter && (filtered.data || !filtered.isError) ? filtered : all
  const alerts = query.data ?? all.data

  const now = useNow()
  const [shift] = useRecentShifts()
  const isMarked = useIsMarked()
  const rows = useMemo(() => {
    let lastHeading
    return alerts
      ?.map((alert) => (isMarked(alert.seq) ? { ...alert, read: true } : alert))
      .filter((alert) => !filter || passes(alert, filter))
      .flatMap((alert) => {
        const heading = periodOf(alert, now, shift)
        if (heading === lastHeading) return [alert]
        lastHeading = heading
        return [{ id: `before ${alert.id}`, heading }, alert]
      })
  }, [alerts, filter, now, shift, isMarked])

  return { query, rows, now, filter, setFilter }
}

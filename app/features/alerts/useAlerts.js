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

// An alert's heading, and how far back that heading holds.
function periodOf({ createdAt }, now, shift) {
  if (shift && createdAt >= shift.from && now < Date.parse(shift.to))
    return { heading: t('alerts.thisShift'), from: shift.from }
  const today = dayjs(now).startOf('day')
  const day = today.isAfter(createdAt) ? dayjs(createdAt).startOf('day') : today
  const name = ['earlierToday', 'yesterday'][today.diff(day, 'day')]
  return {
    heading: name ? t(`alerts.${name}`) : formatDay(day),
    from: day.toISOString(),
  }
}

// Dates are slow to work out, so that is done once for each period.
function withHeadings(alerts, now, shift) {
  let period = {}
  return alerts.flatMap((alert) => {
    const { id, createdAt } = alert
    if (createdAt >= period.from && createdAt <= period.to) return alert
    const { heading, from } = periodOf(alert, now, shift)
    const isNew = heading !== period.heading
    period = { heading, from, to: createdAt }
    return isNew ? [{ id: `before ${id}`, heading }, alert] : alert
  })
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
    const shown = alerts
      ?.map((alert) => (isMarked(alert.seq) ? { ...alert, read: true } : alert))
      .filter((alert) => !filter || passes(alert, filter))
    return shown && withHeadings(shown, now, shift)
  }, [alerts, filter, now, shift, isMarked])

  return { query, rows, now, filter, setFilter }
}

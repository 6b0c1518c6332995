import { useMemo } from 'react'
import { t } from '../../contexts/language'
import { outbox, useOutboxItems } from '../../services/outbox'
import { dismissNotification } from '../../services/push/notifications'
import { queryClient, refresh, storeAnswer } from '../../services/queryClient'
import { toastError } from '../../services/toast'
import { clearAnnouncements } from './announce'

// A mark goes through the outbox, so that an alert read offline stays read.
// Its `details` are the range of seqs that it covers.
const queueMark = (path, body, details) =>
  outbox()
    .add({
      id: `read-${details.from}-${details.to}`,
      kind: 'alertRead',
      path,
      body,
      details,
    })
    .catch(toastError)

const covers = ({ details }, seq) => seq >= details.from && seq <= details.to

export function markRead({ id, seq }) {
  dismissNotification(id)
  return queueMark(`/alerts/${id}/read`, {}, { from: seq, to: seq })
}

// Alerts that arrive after `upTo` stay unread, however late the mark is sent.
export function markAllRead(upTo) {
  clearAnnouncements()
  return queueMark('/alerts/read', { upTo }, { from: 0, to: upTo })
}

// Gives a function that says whether a mark for that seq is on its way.
export function useIsMarked() {
  const marks = useOutboxItems('alertRead')
  return useMemo(
    () => (seq) => marks.some((mark) => covers(mark, seq)),
    [marks]
  )
}

// Once a mark has left the outbox, the stored answers must carry it.
async function keepMark(mark) {
  const asRead = (alert) =>
    covers(mark, alert.seq) ? { ...alert, read: true } : alert
  const changed = [
    ...queryClient.setQueriesData(
      { queryKey: ['/alerts'] },
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page) => ({
            ...page,
            items: page.items.map(asRead),
          })),
        }
    ),
    ...queryClient.setQueriesData(
      { queryKey: ['/alerts/unread'] },
      (unread) =>
        unread && { seqs: unread.seqs.filter((seq) => !covers(mark, seq)) }
    ),
  ]
  refresh('/alerts')
  await Promise.all(
    changed.map(([queryKey, data]) => data && storeAnswer(queryKey))
  )
}

export const readMarkKind = {
  icon: 'notifications-outline',
  describe: ({ details }) => ({
    title: t(details.from === 0 ? 'alerts.allMarked' : 'alerts.oneMarked'),
  }),
  onDelivered: keepMark,
}

import { useMemo } from 'react'
import usePages from '../../hooks/usePages'
import { useOutboxItems } from '../../services/outbox'

// `box` is "sent" or "received". What is still in the outbox comes first.
export default function useLeaveMessages(box) {
  const query = usePages('/leave-messages', { box })
  const queued = useOutboxItems('leave')
  const messages = useMemo(() => {
    const pending = (box === 'sent' ? queued : [])
      .map((item) => ({
        ...item.body,
        createdAt: item.queuedAt,
        outboxItem: item,
      }))
      .reverse()
    const arrived = (query.data ?? []).filter(
      (message) =>
        !pending.some(({ clientId }) => clientId === message.clientId)
    )
    return [...pending, ...arrived]
  }, [box, queued, query.data])
  return { query, messages }
}

import { markLeaveAlertRead } from '../alerts/markRead.js'
import { readMessage } from './records.js'

export async function markMessageRead(trx, user, id, now = Date.now()) {
  const message = await readMessage(trx, user, id, 'received')
  if (message.readAt) return message
  await trx
    .updateTable('leaveMessages')
    .set({ readAt: now })
    .where('id', '=', id)
    .execute()
  await markLeaveAlertRead(trx, user.id, id)
  trx.signal('leave', [message.senderId, user.id])
  return readMessage(trx, user, id)
}

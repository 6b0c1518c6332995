import { searchTextOf } from '#rules/text.js'
import { newId } from '../db/ids.js'

// Stored with the change that causes it, and sent after the commit.
export async function queueMail(trx, { recipient, subject, text }) {
  const now = Date.now()
  await trx
    .insertInto('mails')
    .values({
      id: newId(),
      recipient,
      subject,
      text,
      searchText: searchTextOf(recipient, subject),
      createdAt: now,
      dueAt: now,
    })
    .execute()
  trx.signal('mail')
}

import { searchTextOf } from '#rules/text.js'
import { newId } from '../db/ids.js'
import { preparedInsert } from '../db/prepared.js'

const insertMails = preparedInsert('mails', [
  'id',
  'recipient',
  'subject',
  'text',
  'searchText',
  'createdAt',
  'dueAt',
])

// Stored with the change that causes it, and sent after the commit.
export async function queueMail(trx, ...mails) {
  const now = Date.now()
  const rows = mails.map(({ recipient, subject, text }) => ({
    id: newId(),
    recipient,
    subject,
    text,
    searchText: searchTextOf(recipient, subject),
    createdAt: now,
    dueAt: now,
  }))
  await insertMails(trx, ...rows)
  trx.signal('mail')
}

import { alertTypes, alertTypesHiddenFrom } from '#rules/alerts.js'
import { wordsIn } from '#rules/words.js'
import { queueMail } from '../mail/queueMail.js'
import { selectAlerts, toAlert } from './records.js'

// With no mail server nothing is queued, as it would go out stale on the day that one is set.
export async function mailAlerts(trx, { smtpUrl, publicUrl }, ids) {
  if (!smtpUrl || ids.length === 0) return
  const rows = await selectAlerts(trx)
    .innerJoin('users', 'users.id', 'alerts.userId')
    .innerJoin('credentials', 'credentials.authUid', 'users.authUid')
    .select(['email', 'language', 'role'])
    .where('alerts.id', 'in', ids)
    .where('active', '=', 1)
    .execute()
  for (const row of rows) {
    const { type, refId, title, body, params, silenced } = toAlert(
      row,
      row.language
    )
    if (silenced || alertTypesHiddenFrom(row).includes(type)) continue
    const { topic } = alertTypes[type]
    const why = wordsIn(row.language)(`alertMail.${topic}`, params)
    await queueMail(trx, {
      recipient: row.email,
      subject: title,
      text: `${body}\n\n${why}\n${publicUrl}/${topic}/${refId}\n`,
    })
  }
}

import { refusal } from '#rules/errors.js'
import { wordsIn } from '#rules/words.js'
import { findUser } from '../accounts/records.js'
import { causeOf } from './sendDueMail.js'

// Skips the queue, so that the admin gets the mail server's own answer.
export async function sendTestMail(db, transport, admin) {
  if (!transport) throw refusal('mail_server_missing')
  const { email, language } = await findUser(db, admin.id)
  const t = wordsIn(language)
  try {
    await transport.sendMail({
      to: { address: email },
      subject: t('testMail.subject'),
      text: t('testMail.text'),
    })
  } catch (error) {
    throw refusal('mail_not_sent', { params: { reason: causeOf(error) } })
  }
  return { recipient: email }
}

import { SECOND } from '#rules/time.js'
import { runRecurring } from '../tasks/recurring.js'
import { sendDueMail } from './sendDueMail.js'

export default async function mailRoutes(app, { db, settings }) {
  if (!settings.smtpUrl) return
  const { createTransport } = await import('nodemailer')
  const transport = createTransport(settings.smtpUrl, {
    from: settings.mailFrom,
  })
  const wake = runRecurring(app, SECOND, () => sendDueMail(db, transport))
  db.signals.on('mail', wake)
}

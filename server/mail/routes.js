import { idParams, pageOf, tableQuery } from '#rules/schemas/fields.js'
import {
  failedMailSchema,
  mailHealthSchema,
  testMailSchema,
} from '#rules/schemas/mail.js'
import { SECOND } from '#rules/time.js'
import { noContent } from '../http/replies.js'
import { runRecurring } from '../tasks/recurring.js'
import {
  discardMail,
  listFailedMail,
  mailSorts,
  retryMail,
} from './failedMail.js'
import { readMailHealth } from './mailHealth.js'
import { sendDueMail } from './sendDueMail.js'
import { sendTestMail } from './sendTestMail.js'

const config = { permission: 'plant.manage' }

async function openTransport({ smtpUrl, mailFrom }) {
  const { createTransport } = await import('nodemailer')
  // Left alone, it would wait ten minutes on a silent server, with an alarm next in line.
  const timeouts = {
    connectionTimeout: 15 * SECOND,
    greetingTimeout: 15 * SECOND,
    socketTimeout: 60 * SECOND,
  }
  return createTransport({ url: smtpUrl, ...timeouts }, { from: mailFrom })
}

export default async function mailRoutes(app, { db, settings }) {
  const transport = settings.smtpUrl && (await openTransport(settings))
  if (transport) {
    const closing = new AbortController()
    app.addHook('preClose', async () => closing.abort())
    const send = () => sendDueMail(db, transport, closing.signal)
    db.signals.on('mail', runRecurring(app, SECOND, send))
  }

  app.get('/mail/health', {
    config,
    schema: { response: { 200: mailHealthSchema } },
    handler: () => readMailHealth(db, settings),
  })

  app.post('/mail/test', {
    config,
    schema: {
      summary: 'Send a mail to the admin who asks',
      response: { 200: testMailSchema },
    },
    handler: ({ user }) => sendTestMail(db, transport, user),
  })

  app.get('/mail/failed', {
    config,
    schema: {
      querystring: tableQuery(mailSorts),
      response: { 200: pageOf(failedMailSchema) },
    },
    handler: ({ query }) => listFailedMail(db, query),
  })

  app.post('/mail/failed/:id/retry', {
    config,
    schema: { params: idParams },
    async handler({ params }, reply) {
      await db.write((trx) => retryMail(trx, params.id))
      return noContent(reply)
    },
  })

  app.delete('/mail/failed/:id', {
    config,
    schema: { params: idParams },
    async handler({ params }, reply) {
      await db.write((trx) => discardMail(trx, params.id))
      return noContent(reply)
    },
  })
}

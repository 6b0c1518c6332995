import { UNREAD_COUNT_LIMIT } from '#rules/alerts.js'
import { userSchema } from '#rules/schemas/accounts.js'
import {
  alertQuery,
  alertSchema,
  alertSettingsInput,
  alertSettingsSchema,
  pushEndpointInput,
  readAllInput,
  unreadAlertsSchema,
} from '#rules/schemas/alerts.js'
import { idParams, pageOf } from '#rules/schemas/fields.js'
import { SECOND } from '#rules/time.js'
import { noContent } from '../http/replies.js'
import { runRecurring } from '../tasks/recurring.js'
import { changeAlertSettings, readAlertSettings } from './alertSettings.js'
import { fireDueTimers } from './fireDueTimers.js'
import { markAllRead } from './markAllRead.js'
import { markAlertRead } from './markRead.js'
import { listAlerts, unreadSeqs } from './records.js'
import { savePushEndpoint } from './savePushEndpoint.js'

const config = { permission: 'alerts.read' }

export default async function alertRoutes(app, { db, settings }) {
  runRecurring(app, SECOND, () => fireDueTimers(db, settings))

  app.get('/alerts', {
    config,
    schema: { querystring: alertQuery, response: { 200: pageOf(alertSchema) } },
    handler: ({ user, query }) => listAlerts(db, user, query),
  })

  app.get('/alerts/unread', {
    config,
    schema: {
      summary: `The seq of each of the newest ${UNREAD_COUNT_LIMIT} unread alerts`,
      response: { 200: unreadAlertsSchema },
    },
    handler: async ({ user }) => ({ seqs: await unreadSeqs(db, user) }),
  })

  app.post('/alerts/:id/read', {
    config,
    schema: { params: idParams, response: { 200: alertSchema } },
    handler: ({ user, params }) =>
      db.write((trx) => markAlertRead(trx, user, params.id)),
  })

  app.post('/alerts/read', {
    config,
    schema: { summary: 'Mark all alerts read', body: readAllInput },
    async handler({ user, body }, reply) {
      await markAllRead(db, { userId: user.id, ...body })
      return noContent(reply)
    },
  })

  app.get('/me/alert-settings', {
    config,
    schema: { response: { 200: alertSettingsSchema } },
    handler: ({ user }) => readAlertSettings(db, user.id),
  })

  app.patch('/me/alert-settings', {
    config,
    schema: {
      body: alertSettingsInput,
      response: { 200: alertSettingsSchema },
    },
    handler: ({ user, body }) =>
      db.write((trx) => changeAlertSettings(trx, user.id, body)),
  })

  app.put('/me/push-endpoint', {
    config,
    schema: { body: pushEndpointInput, response: { 200: userSchema } },
    handler: ({ user, body }) =>
      db.write((trx) => savePushEndpoint(trx, user, body)),
  })
}

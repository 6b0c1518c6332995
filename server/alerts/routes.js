import { alertSchema } from '#rules/schemas/alerts.js'
import { idParams, pageOf, pageQuery } from '#rules/schemas/fields.js'
import { listAlerts, markAlertRead } from './records.js'

const config = { permission: 'alerts.read' }

export default async function alertRoutes(app, { db }) {
  app.get('/alerts', {
    config,
    schema: { querystring: pageQuery, response: { 200: pageOf(alertSchema) } },
    handler: ({ user, query }) => listAlerts(db, user, query),
  })

  app.post('/alerts/:id/read', {
    config,
    schema: { params: idParams, response: { 200: alertSchema } },
    handler: ({ user, params }) =>
      db.write((trx) => markAlertRead(trx, user, params.id)),
  })
}

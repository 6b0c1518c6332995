import * as z from 'zod'
import { code, id, pageOf, tableQuery, time } from '#rules/schemas/fields.js'
import { listAuditLog } from './records.js'

const auditQuery = tableQuery(['at'], 'desc').extend({ kind: code.optional() })

const entrySchema = z.object({
  kind: z.string(),
  recordId: z.string().nullable(),
  label: z.string(),
  action: z.string(),
  changes: z.array(
    z.object({
      field: z.string(),
      from: z.unknown().optional(),
      to: z.unknown().optional(),
    })
  ),
  userId: id,
  userName: z.string(),
  at: time,
})

export default async function auditRoutes(app, { db }) {
  app.get('/audit-log', {
    config: { permission: 'plant.manage' },
    schema: { querystring: auditQuery, response: { 200: pageOf(entrySchema) } },
    handler: ({ query }) => listAuditLog(db, query),
  })
}

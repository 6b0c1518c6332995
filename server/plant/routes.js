import { pageOf } from '#rules/schemas/fields.js'
import {
  plantChangeInput,
  plantSchema,
  shiftSchema,
} from '#rules/schemas/plant.js'
import { changePlant, readPlant, withPendingChange } from './plant.js'
import { listRecentShifts } from './shifts.js'

export default async function plantRoutes(app, { db }) {
  app.get('/plant', {
    config: { permission: 'plant.read' },
    schema: { response: { 200: plantSchema } },
    handler: () => readPlant(db).then(withPendingChange),
  })

  app.get('/plant/shifts', {
    config: { permission: 'plant.read' },
    schema: {
      summary:
        'The current shift and those of the week before it, newest first',
      response: { 200: pageOf(shiftSchema) },
    },
    handler: async () => ({ items: await listRecentShifts(db), next: null }),
  })

  app.patch('/plant', {
    config: { permission: 'plant.manage' },
    schema: { body: plantChangeInput, response: { 200: plantSchema } },
    handler: ({ user, body }) =>
      changePlant(db, user, body).then(withPendingChange),
  })
}

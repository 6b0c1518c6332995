import { plantChangeInput, plantSchema } from '#rules/schemas/plant.js'
import { changePlant, readPlant } from './plant.js'

export default async function plantRoutes(app, { db }) {
  app.get('/plant', {
    config: { permission: 'plant.read' },
    schema: { response: { 200: plantSchema } },
    handler: () => readPlant(db),
  })

  app.patch('/plant', {
    config: { permission: 'plant.manage' },
    schema: { body: plantChangeInput, response: { 200: plantSchema } },
    handler: ({ user, body }) => changePlant(db, user, body),
  })
}

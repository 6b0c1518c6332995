import { found } from '#rules/errors.js'
import { flag, idParams, pageOf, tableQuery } from '#rules/schemas/fields.js'
import {
  locationChangeInput,
  locationSchema,
  newLocationInput,
} from '#rules/schemas/stock.js'
import { writeTo } from '../bulk/subjects.js'
import { created } from '../http/replies.js'
import { changeLocation } from './changeLocation.js'
import {
  findLocation,
  insertLocation,
  listLocations,
  locationSorts,
} from './locations.js'

const locationQuery = tableQuery(Object.keys(locationSorts)).extend({
  retired: flag.optional(),
})

export default async function locationRoutes(app, { db }) {
  app.get('/locations', {
    config: { permission: 'stock.read' },
    schema: {
      querystring: locationQuery,
      response: { 200: pageOf(locationSchema) },
    },
    handler: ({ query }) => listLocations(db, query),
  })

  app.get('/locations/:id', {
    config: { permission: 'stock.read' },
    schema: { params: idParams, response: { 200: locationSchema } },
    handler: async ({ params }) => found(await findLocation(db, params.id)),
  })

  app.post('/locations', {
    config: { permission: 'plant.manage' },
    schema: { body: newLocationInput, response: { 201: locationSchema } },
    handler: async ({ user, body }, reply) =>
      created(
        reply,
        await writeTo(db, 'locations', (trx) => insertLocation(trx, user, body))
      ),
  })

  app.patch('/locations/:id', {
    config: { permission: 'plant.manage' },
    schema: {
      params: idParams,
      body: locationChangeInput,
      response: { 200: locationSchema },
    },
    handler: ({ user, params, body }) =>
      changeLocation(db, { user, id: params.id, changes: body }),
  })
}

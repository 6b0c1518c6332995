import * as z from 'zod'
import { found } from '#rules/errors.js'
import { id, idParams, pageOf, pageQuery } from '#rules/schemas/fields.js'
import {
  adjustmentInput,
  ledgerEntrySchema,
  movementFeedInput,
  productDetailSchema,
} from '#rules/schemas/stock.js'
import { runBatch } from '../tasks/runTask.js'
import { adjustStock, stopKeeping } from './adjustStock.js'
import { readHistory, readLedger } from './ledger.js'
import { findProduct } from './records.js'

const FEED_BYTES = 8 * 2 ** 20
const feedTask = new URL('./feedMovements.js', import.meta.url)

export default async function ledgerRoutes(app, { db }) {
  app.post('/stock-movements', {
    config: { permission: 'stock.feed' },
    bodyLimit: FEED_BYTES,
    schema: {
      body: movementFeedInput,
      response: { 200: z.object({ created: z.int(), repeated: z.int() }) },
    },
    handler: ({ body: { items } }) =>
      runBatch(db, feedTask, items, items.length),
  })

  app.get('/stock-movements', {
    config: { permission: 'stock.ledger' },
    schema: {
      querystring: pageQuery,
      response: {
        200: pageOf(ledgerEntrySchema).extend({
          cursor: z.string().describe('Keep it, and send it as "after".'),
        }),
      },
    },
    handler: ({ query }) => readLedger(db, query),
  })

  app.get('/products/:id/movements', {
    config: { permission: 'stock.read' },
    schema: {
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(ledgerEntrySchema) },
    },
    async handler({ params, query }) {
      found(await findProduct(db, params.id))
      return readHistory(db, params.id, query)
    },
  })

  app.post('/products/:id/adjustments', {
    config: { permission: 'plant.manage' },
    schema: {
      params: idParams,
      body: adjustmentInput,
      response: { 200: productDetailSchema },
    },
    handler: ({ user, params, body }) =>
      db.write((trx) => adjustStock(trx, user, params.id, body)),
  })

  app.delete('/products/:id/stock/:locationId', {
    config: { permission: 'plant.manage' },
    schema: {
      params: idParams.extend({ locationId: id }),
      response: { 200: productDetailSchema },
    },
    handler: ({ user, params }) =>
      db.write((trx) => stopKeeping(trx, user, params.id, params.locationId)),
  })
}

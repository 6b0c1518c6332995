import * as z from 'zod'
import {
  cureBatchInput,
  savedSheetSchema,
  sheetInput,
  sheetParams,
  sheetSchema,
} from '#rules/schemas/cures.js'
import { findShift } from '../plant/shifts.js'
import { runBatch } from '../tasks/runTask.js'
import { readSheet } from './readSheet.js'
import { saveSheet } from './saveSheet.js'

const feedTask = new URL('./feedCures.js', import.meta.url)

// Room for a full batch with long clientIds.
const bodyLimit = 4 * 2 ** 20

export default async function cureRoutes(app, { db }) {
  app.post('/cures', {
    config: { permission: 'cures.feed' },
    bodyLimit,
    schema: {
      summary: 'Record cures from press controllers or the ERP, all or nothing',
      body: cureBatchInput,
      response: { 200: z.object({ created: z.int(), repeated: z.int() }) },
    },
    handler: ({ body: { items } }) =>
      runBatch(db, feedTask, items, items.length),
  })

  app.get('/cure-sheets/:date/:shift', {
    config: { permission: 'cures.record' },
    schema: {
      summary: 'What is recorded for each press and bladder of a shift',
      params: sheetParams,
      response: { 200: sheetSchema },
    },
    handler: async ({ params }) => readSheet(db, await findShift(db, params)),
  })

  app.route({
    // The phone's outbox sends everything by POST.
    method: ['PUT', 'POST'],
    url: '/cure-sheets/:date/:shift',
    config: { permission: 'cures.record' },
    bodyLimit,
    schema: {
      summary: 'Set the totals of some rows of a shift',
      params: sheetParams,
      body: sheetInput,
      response: { 200: savedSheetSchema },
    },
    async handler({ user, params, body }) {
      const outdated = await db.write(async (trx) =>
        saveSheet(trx, user, await findShift(trx, params), body)
      )
      return { ...(await readSheet(db, await findShift(db, params))), outdated }
    },
  })
}

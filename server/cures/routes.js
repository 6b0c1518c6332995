import * as z from 'zod'
import {
  cureBatchInput,
  savedSheetSchema,
  sheetInput,
  sheetParams,
  sheetSchema,
} from '#rules/schemas/cures.js'
import { overAllPresses } from '../presses/overAllPresses.js'
import { runBatch, runTask } from '../tasks/runTask.js'

const sheetTask = new URL('./answerSheet.js', import.meta.url)
const feedTask = new URL('./feedCures.js', import.meta.url)

const FEW_TOTALS = 50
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
    handler: ({ params }) => overAllPresses(db, sheetTask, { params }),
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
    handler({ user, params, body }) {
      const run = body.items.length > FEW_TOTALS ? runTask : overAllPresses
      return run(db, sheetTask, { params, user, body })
    },
  })
}

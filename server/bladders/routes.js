import * as z from 'zod'
import { bladderStates } from '#rules/bladders.js'
import { found } from '#rules/errors.js'
import {
  bladderHistorySchema,
  bladdersDueSchema,
  sparesSchema,
} from '#rules/schemas/cures.js'
import {
  choices,
  code,
  flag,
  idParams,
  pageOf,
  pageQuery,
  tableQuery,
} from '#rules/schemas/fields.js'
import { seenIssueSchema } from '#rules/schemas/issues.js'
import {
  bladderBatchInput,
  bladderChangeInput,
  bladderRecordSchema,
  countCorrectionInput,
  newBladderInput,
  reasonInput,
} from '#rules/schemas/presses.js'
import { writeTo } from '../bulk/subjects.js'
import { created } from '../http/replies.js'
import { overAllPresses } from '../presses/overAllPresses.js'
import { correctCount, scrapSpare, undoScrap } from './corrections.js'
import { listBladderIssues, readBladderHistory } from './history.js'
import { bladderSorts, findBladder, listBladders } from './records.js'
import { registerBatch } from './registerBatch.js'
import { insertBladder, updateBladder } from './saveBladder.js'

const dueTask = new URL('./due.js', import.meta.url)
const sparesTask = new URL('./spares.js', import.meta.url)

const bladderQuery = tableQuery(Object.keys(bladderSorts)).extend({
  state: choices(bladderStates).optional(),
  size: code.optional(),
  installable: flag.optional(),
  firstCode: code.optional(),
  lastCode: code.optional(),
})

export default async function bladderRoutes(app, { db }) {
  const requireBladder = async ({ id }) => found(await findBladder(db, id))

  app.get('/bladders', {
    config: { permission: 'presses.read' },
    schema: {
      querystring: bladderQuery,
      response: { 200: pageOf(bladderRecordSchema) },
    },
    handler: ({ query }) => listBladders(db, query),
  })

  app.get('/bladders/due', {
    config: { permission: 'presses.read' },
    schema: {
      summary: 'The bladders that reach their limit this shift or next',
      response: { 200: bladdersDueSchema },
    },
    handler: () => overAllPresses(db, dueTask),
  })

  app.get('/bladders/spares', {
    config: { permission: 'presses.read' },
    schema: {
      summary: 'How many days the spares of each size will last',
      response: { 200: pageOf(sparesSchema) },
    },
    handler: async () => ({
      items: await overAllPresses(db, sparesTask),
      next: null,
    }),
  })

  app.get('/bladders/:id', {
    config: { permission: 'presses.read' },
    schema: { params: idParams, response: { 200: bladderRecordSchema } },
    handler: ({ params }) => requireBladder(params),
  })

  app.get('/bladders/:id/history', {
    config: { permission: 'presses.read' },
    schema: {
      summary: 'The presses that it sat in, and the other changes to its count',
      params: idParams,
      response: { 200: bladderHistorySchema },
    },
    handler: async ({ params }) =>
      readBladderHistory(db, (await requireBladder(params)).id),
  })

  app.get('/bladders/:id/issues', {
    config: { permission: 'issues.read' },
    schema: {
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(seenIssueSchema) },
    },
    handler: async ({ user, params, query }) =>
      listBladderIssues(db, user, (await requireBladder(params)).id, query),
  })

  app.post('/bladders', {
    config: { permission: 'plant.manage' },
    schema: { body: newBladderInput, response: { 201: bladderRecordSchema } },
    handler: async ({ user, body }, reply) =>
      created(
        reply,
        await writeTo(db, 'bladders', (trx) => insertBladder(trx, user, body))
      ),
  })

  app.patch('/bladders/:id', {
    config: { permission: 'plant.manage' },
    schema: {
      params: idParams,
      body: bladderChangeInput.extend({
        cureCount: z
          .int()
          .optional()
          .describe('Only checked. To change it, use correct-count.'),
      }),
      response: { 200: bladderRecordSchema },
    },
    handler: ({ user, params, body }) =>
      writeTo(db, 'bladders', (trx) =>
        updateBladder(trx, user, params.id, body)
      ),
  })

  app.post('/bladders/batch', {
    config: { permission: 'plant.manage' },
    schema: {
      summary: 'Register new bladders with codes that count up',
      body: bladderBatchInput,
      response: { 201: z.object({ codes: z.array(z.string()) }) },
    },
    handler: async ({ user, body }, reply) =>
      created(
        reply,
        await writeTo(db, 'bladders', (trx) => registerBatch(trx, user, body))
      ),
  })

  for (const [path, input, change] of [
    ['correct-count', countCorrectionInput, correctCount],
    ['scrap', reasonInput, scrapSpare],
    ['undo-scrap', reasonInput, undoScrap],
  ]) {
    app.post(`/bladders/:id/${path}`, {
      config: { permission: 'plant.manage' },
      schema: {
        params: idParams,
        body: input,
        response: { 200: bladderRecordSchema },
      },
      handler: ({ user, params, body }) =>
        db.write((trx) => change(trx, user, params.id, body)),
    })
  }
}

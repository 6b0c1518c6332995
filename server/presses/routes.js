import * as z from 'zod'
import { found } from '#rules/errors.js'
import {
  flag,
  id,
  idParams,
  pageOf,
  pageQuery,
  tableQuery,
  text,
} from '#rules/schemas/fields.js'
import { seenIssueSchema } from '#rules/schemas/issues.js'
import {
  newPressInput,
  pressChangeInput,
  pressEditInput,
  pressLogSchema,
  pressSchema,
} from '#rules/schemas/presses.js'
import { lastSizeIn } from '../bladders/stints.js'
import { writeTo } from '../bulk/subjects.js'
import { created } from '../http/replies.js'
import { listOpenIssuesOnPress } from '../issues/records.js'
import { editPress } from './editPress.js'
import { createGridReader, gridSchema } from './grid.js'
import { listPressLog } from './pressLog.js'
import { findPress, listPresses, pressSorts } from './records.js'
import { insertPress, updatePress } from './savePress.js'
import { findTagged } from './tags.js'
import { listPressTimeline } from './timeline.js'

const registerQuery = tableQuery(Object.keys(pressSorts)).extend({
  retired: flag.optional(),
})

const timelineEntrySchema = z.object({
  edit: pressLogSchema.optional(),
  issue: seenIssueSchema.optional(),
})

export default async function pressRoutes(app, { db }) {
  const readGridAnswer = createGridReader(db)
  const requirePress = async ({ id }) => found(await findPress(db, id))

  app.get('/presses', {
    config: { permission: 'presses.read' },
    schema: {
      summary: 'Every press in use, in one answer',
      response: { 200: gridSchema },
    },
    async handler(_request, reply) {
      const { body, etag } = await readGridAnswer()
      reply.type('application/json; charset=utf-8').header('etag', etag)
      return body
    },
  })

  app.get('/presses/register', {
    config: { permission: 'plant.manage' },
    schema: {
      summary: 'Presses a page at a time, retired ones too',
      querystring: registerQuery,
      response: { 200: pageOf(pressSchema) },
    },
    handler: ({ query }) => listPresses(db, query),
  })

  app.get('/presses/:id', {
    config: { permission: 'presses.read' },
    schema: { params: idParams, response: { 200: pressSchema } },
    handler: ({ params }) => requirePress(params),
  })

  app.post('/presses', {
    config: { permission: 'plant.manage' },
    schema: { body: newPressInput, response: { 201: pressSchema } },
    handler: async ({ user, body }, reply) =>
      created(
        reply,
        await writeTo(db, 'presses', (trx) => insertPress(trx, user, body))
      ),
  })

  app.patch('/presses/:id', {
    config: { permission: 'plant.manage' },
    schema: {
      params: idParams,
      body: pressChangeInput,
      response: { 200: pressSchema },
    },
    handler: ({ user, params, body }) =>
      writeTo(db, 'presses', (trx) => updatePress(trx, user, params.id, body)),
  })

  app.put('/presses/:id', {
    config: { permission: 'presses.edit' },
    schema: {
      params: idParams,
      body: pressEditInput,
      response: { 200: pressSchema },
    },
    handler: ({ user, params, body }) =>
      db.write((trx) => editPress(trx, user, params.id, body)),
  })

  app.get('/presses/:id/log', {
    config: { permission: 'presses.read' },
    schema: {
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(pressLogSchema) },
    },
    handler: async ({ params, query }) =>
      listPressLog(db, (await requirePress(params)).id, query),
  })

  app.get('/presses/:id/timeline', {
    config: { permission: 'issues.read' },
    schema: {
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(timelineEntrySchema) },
    },
    handler: async ({ user, params, query }) =>
      listPressTimeline(db, user, (await requirePress(params)).id, query),
  })

  app.get('/presses/:id/open-issues', {
    config: { permission: 'issues.read' },
    schema: {
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(seenIssueSchema) },
    },
    handler: async ({ user, params, query }) =>
      listOpenIssuesOnPress(db, user, (await requirePress(params)).id, query),
  })

  app.get('/presses/:id/last-size', {
    config: { permission: 'presses.read' },
    schema: {
      summary: 'The size of the last bladder that was installed in it',
      params: idParams,
      response: { 200: z.object({ size: z.string().nullable() }) },
    },
    handler: async ({ params }) => ({
      size: await lastSizeIn(db, (await requirePress(params)).id),
    }),
  })

  app.get('/tags', {
    config: { permission: 'presses.read' },
    schema: {
      summary: 'The press or bladder that a label names',
      querystring: z.object({ code: text(1, 3000) }),
      response: {
        200: z.object({ pressId: id.nullable(), bladderId: id.nullable() }),
      },
    },
    handler: ({ query }) => findTagged(db, query.code),
  })
}

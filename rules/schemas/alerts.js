import * as z from 'zod'
import { alertTopics, alertTypes } from '../alerts.js'
import { code, flag, id, line, pageQuery, time, timeInput } from './fields.js'

export const seqInput = z.coerce.number().int().min(0)

export const alertQuery = pageQuery.extend({
  unread: flag.optional(),
  topic: z.enum(alertTopics).optional(),
  since: seqInput.optional().describe('Only alerts with a higher `seq`.'),
})

export const readAllInput = z.object({
  upTo: z.int().min(0).optional().describe('The `seq` of the newest to mark.'),
})

export const alertSettingsInput = z
  .object({
    lines: z.array(code).max(200),
    offShiftUntil: timeInput.nullable(),
  })
  .partial()

export const pushEndpointInput = z.object({ pushEndpoint: line(500) })

export const alertSchema = z.object({
  id,
  seq: z.int().describe('Rises with each alert. It is its event id too.'),
  userId: id,
  type: z.enum(Object.keys(alertTypes)),
  refId: id,
  title: z.string(),
  body: z.string(),
  params: z.record(z.string(), z.unknown()),
  read: z.boolean(),
  silenced: z.boolean().describe("Its reader's settings keep it from ringing."),
  handled: z
    .object({ action: z.string(), userId: id, userName: z.string() })
    .nullable()
    .describe('Who has dealt with its cause, and how.'),
  createdAt: time,
})

export const unreadAlertsSchema = z.object({ seqs: z.array(z.int()) })

export const alertSettingsSchema = z.object({
  lines: z.array(z.string()).describe('Empty means every line.'),
  offShiftUntil: time.nullable(),
})

import * as z from 'zod'
import { bladderStates, scrapReasons, wearLevels } from '../bladders.js'
import { downReasons, pressStatuses } from '../presses.js'
import { code, id, line, text, time, timeInput } from './fields.js'

const reason = text(0, 300).nullish()
const cures = z.int().max(1_000_000)
export const cureCount = cures.min(0)

export const newPressInput = z.object({ code, line: code })

export const pressChangeInput = newPressInput
  .extend({ retired: z.boolean() })
  .partial()

export const pressEditInput = z.object({
  updatedAt: timeInput,
  status: z.enum(pressStatuses),
  statusReason: reason,
  reasonCode: z.enum(downReasons).nullish(),
  changedAt: timeInput.nullish(),
  clientId: id.nullish(),
  bladderOut: z
    .object({
      to: z.enum(['stock', 'scrapped']),
      reason,
      reasonCode: z.enum(scrapReasons).nullish(),
    })
    .nullish(),
  bladderInId: id.nullish(),
  installedBladderId: id
    .nullish()
    .describe('Only checked. To change it, send bladderOut and bladderInId.'),
})

const bladderFields = z.object({ code, size: code, cureLimit: cures.min(1) })

export const newBladderInput = bladderFields.extend({
  cureCount: cureCount.default(0),
})

export const bladderChangeInput = bladderFields.partial()

export const bladderBatchInput = z.object({
  // Shorter than other codes, so that the number has room to grow.
  firstCode: line(37).regex(/\d$/, 'code_needs_number'),
  quantity: z.int().min(1).max(500),
  ...bladderFields.omit({ code: true }).shape,
})

export const reasonInput = z.object({ reason: text(1, 300) })

export const countCorrectionInput = reasonInput.extend({ cureCount })

export const bladderSchema = z.object({
  id,
  code: z.string(),
  size: z.string(),
  cureCount: z.int(),
  cureLimit: z.int(),
  state: z.enum(bladderStates),
  wear: z.enum(wearLevels),
  pressId: id.nullable(),
})

export const bladderRecordSchema = bladderSchema.extend({
  pressCode: z.string().nullable(),
  scrappedAt: time.nullable(),
  scrapReasonCode: z.string().nullable(),
  scrapReason: z.string().nullable(),
})

export const pressSchema = z.object({
  id,
  code: z.string(),
  line: z.string(),
  status: z.enum(pressStatuses),
  statusSince: time,
  statusReason: z.string().nullable(),
  reasonCode: z.string().nullable(),
  installedBladderId: id.nullable(),
  bladder: bladderSchema.nullable(),
  curingUnexpectedly: z
    .boolean()
    .describe('Cures arrived while it was recorded as empty or stopped.'),
  retired: z.boolean(),
  updatedAt: time,
  updatedBy: id,
})

export const pressLogSchema = z.object({
  id,
  pressId: id,
  fromStatus: z.enum(pressStatuses),
  toStatus: z.enum(pressStatuses),
  reason: z.string().nullable(),
  reasonCode: z.string().nullable(),
  bladderOutId: id.nullable(),
  bladderOutCode: z.string().nullable(),
  bladderOutTo: z.string().nullable(),
  bladderOutReason: z.string().nullable(),
  bladderOutReasonCode: z.string().nullable(),
  bladderInId: id.nullable(),
  bladderInCode: z.string().nullable(),
  at: time,
  userId: id,
  userName: z.string(),
})

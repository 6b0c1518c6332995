import * as z from 'zod'
import { dueGroups } from '../forecast.js'
import { pressStatuses } from '../presses.js'
import {
  batchOf,
  code,
  id,
  productionDate,
  text,
  time,
  timeInput,
} from './fields.js'
import { shiftSchema } from './plant.js'
import { bladderSchema, cureCount } from './presses.js'

const amount = { count: cureCount, defects: cureCount.default(0) }

export const cureEntryInput = z.object({
  clientId: text(1, 100),
  pressCode: code,
  at: timeInput,
  ...amount,
})

export const cureBatchInput = z.object({ items: batchOf(cureEntryInput) })

export const sheetParams = z.object({
  date: productionDate,
  shift: z.coerce.number().int(),
})

export const sheetInput = z.object({
  asOf: timeInput.nullish(),
  items: batchOf(
    z.object({
      pressId: id,
      bladderId: id.nullable().default(null),
      ...amount,
      asOf: timeInput
        .nullish()
        .describe("When this total was taken, if not at the sheet's asOf."),
      readAt: timeInput
        .nullish()
        .describe('The asOf of the sheet that showed this row, if earlier.'),
    })
  ),
})

const sheetRowKey = z.object({ pressId: id, bladderId: id.nullable() })

export const sheetSchema = z.object({
  asOf: time,
  items: z.array(
    sheetRowKey.extend({
      pressCode: z.string(),
      line: z.string(),
      bladderCode: z.string().nullable(),
      from: time,
      to: time,
      count: z.int(),
      defects: z.int(),
      source: z
        .enum(['feed', 'sheet'])
        .nullable()
        .describe('Null while nothing is recorded.'),
    })
  ),
})

export const savedSheetSchema = sheetSchema.extend({
  outdated: z
    .array(sheetRowKey)
    .describe(
      'Rows not set, because they already have another total as of a later time.'
    ),
})

export const bladdersDueSchema = z.object({
  shifts: z.array(shiftSchema).describe('This shift and the next.'),
  items: z.array(
    z.object({
      pressId: id,
      pressCode: z.string(),
      line: z.string(),
      status: z.enum(pressStatuses),
      bladder: bladderSchema,
      curesLeft: z.int(),
      dueAt: time.nullable(),
      when: z.enum(dueGroups),
    })
  ),
  sizes: z.array(
    z.object({ size: z.string(), needed: z.int(), spares: z.int() })
  ),
  pressesWithoutRate: z
    .int()
    .describe('Running presses with too few recent cures for a forecast.'),
})

export const sparesSchema = z.object({
  size: z.string(),
  spares: z.int(),
  usedPerDay: z.number(),
  daysLeft: z.number().nullable(),
  low: z.boolean(),
})

export const bladderHistorySchema = z.object({
  stints: z.array(
    z.object({
      pressId: id,
      pressCode: z.string(),
      installedAt: time,
      removedAt: time.nullable(),
      cures: z.int(),
    })
  ),
  adjustments: z.array(
    z.object({
      kind: z.enum(['opening', 'correction']),
      at: time,
      count: z.int(),
      reason: z.string().nullable(),
      userName: z.string().nullable(),
    })
  ),
})

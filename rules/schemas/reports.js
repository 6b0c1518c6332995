import * as z from 'zod'
import { issueCategories } from '../issues.js'
import { pressStatuses } from '../presses.js'
import { bladdersDueSchema } from './cures.js'
import {
  figure,
  outputFigures,
  shiftNumber,
  snapshotSchema,
} from './dashboard.js'
import { id, productionDate, time } from './fields.js'
import { seenIssueSchema } from './issues.js'
import { shiftSchema } from './plant.js'
import { pressLogSchema } from './presses.js'

const rowsOf = (fields) => z.array(z.object(fields))
const words = z.string().nullable()
const status = z.enum(pressStatuses)
const press = { pressId: id, pressCode: z.string() }
const pressIfAny = { pressId: id.nullable(), pressCode: words }
const outputByLine = rowsOf({ line: z.string(), ...outputFigures })

const downtime = { downtimeSeconds: z.int(), stops: z.int() }
const reliability = {
  ...downtime,
  runningSeconds: z.int(),
  failures: z.int(),
  availabilityPercent: figure,
  mtbfSeconds: figure,
  mttrSeconds: figure,
}
const life = {
  scrapped: z.int(),
  earlyFailures: z.int(),
  meanCures: figure,
  meanLimit: figure,
  lifePercent: figure,
}
const response = {
  reported: z.int(),
  open: z.int(),
  resolved: z.int(),
  rejected: z.int(),
  acknowledgeSeconds: figure,
  resolveSeconds: figure,
}

export const reportSchemas = {
  output: snapshotSchema.extend({
    totals: z.object(outputFigures),
    byLine: outputByLine,
    byPress: rowsOf({ ...press, line: z.string(), ...outputFigures }),
  }),
  downtime: snapshotSchema.extend({
    totals: z.object(reliability),
    byReason: rowsOf({ status, reasonCode: words, ...downtime }),
    byPress: rowsOf({ ...press, ...reliability }),
  }),
  'bladder-life': snapshotSchema.extend({
    totals: z.object(life),
    bySize: rowsOf({ size: z.string(), ...life }),
    byCause: rowsOf({ reasonCode: words, ...life }),
    shortestLives: rowsOf({
      id,
      code: z.string(),
      size: z.string(),
      cureCount: z.int(),
      cureLimit: z.int(),
      lifePercent: z.number(),
      reasonCode: words,
      reason: words,
    }),
  }),
  issues: snapshotSchema.extend({
    totals: z.object(response),
    byCategory: rowsOf({ category: z.enum(issueCategories), ...response }),
    byPress: rowsOf({ ...pressIfAny, ...response }),
  }),
}

export const handoverQuery = z
  .object({
    date: productionDate.optional(),
    shift: shiftNumber.optional(),
  })
  .refine(({ date, shift }) => !date || shift, {
    path: ['shift'],
    error: 'required',
  })

const shiftName = shiftSchema.pick({ date: true, shift: true })

export const handoverSchema = snapshotSchema.extend({
  shift: shiftSchema,
  previous: shiftName,
  next: shiftName.nullable().describe('Null while this shift is running.'),
  totals: z.object({
    cures: figure,
    defects: figure,
    defectPercent: figure,
    openIssues: z.int(),
  }),
  byLine: outputByLine,
  stops: rowsOf({
    ...press,
    status,
    reasonCode: words,
    reason: words,
    startedAt: time,
    endedAt: time.nullable().describe('Null if it did not end in this shift.'),
    stoppedSeconds: z.int().describe('Within this shift.'),
  }),
  bladderChanges: z.array(
    pressLogSchema
      .pick({
        bladderOutCode: true,
        bladderOutTo: true,
        bladderOutReasonCode: true,
        bladderOutReason: true,
        bladderInCode: true,
      })
      .extend({ ...press, changedAt: time })
  ),
  bladdersDue: bladdersDueSchema.shape.items
    .nullable()
    .describe('Null once the next shift is over too.'),
  openIssues: rowsOf({ ...pressIfAny, issue: seenIssueSchema }),
})

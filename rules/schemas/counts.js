import * as z from 'zod'
import { MAX_LINE_ENTRIES, countStatuses } from '../counts.js'
import { id, quantity, time, timeInput } from './fields.js'

const tally = z.int32().min(0)

export const newCountInput = z.object({ locationId: id })

export const removalInput = z.object({
  clientId: id,
  productId: id,
  replaces: z
    .array(id)
    .max(MAX_LINE_ENTRIES)
    .nullish()
    .describe('The entries that its author saw. Any other one refuses it.'),
})

export const entryInput = removalInput.extend({
  countedQty: quantity,
  scannedAt: timeInput.nullish(),
  mode: z.enum(['add', 'replace']).nullish(),
})

const stepInput = z.object({
  withLines: z
    .boolean()
    .default(true)
    .describe('Whether the answer holds the lines.'),
})

export const stepInputs = {
  submit: stepInput.extend({
    recounts: tally
      .nullish()
      .describe('A count that was sent back since then stays open.'),
  }),
  recount: stepInput,
  close: stepInput.extend({
    revision: tally.nullish().describe('The one that was reviewed.'),
  }),
  discard: stepInput,
}

export const changesQuery = z.object({ since: z.coerce.number().pipe(tally) })

export const countSessionSchema = z.object({
  id,
  locationId: id,
  locationCode: z.string(),
  locationName: z.string(),
  status: z.enum(countStatuses),
  revision: z.int().describe('Rises with each change to a line.'),
  recounts: z.int().describe('How often it was sent back.'),
  lineCount: z.int(),
  openedBy: id,
  openedByName: z.string(),
  openedAt: time,
  submittedByName: z.string().nullable(),
  submittedAt: time.nullable(),
  closedByName: z.string().nullable(),
  closedAt: time.nullable().describe('When it was closed or discarded.'),
})

const countedProduct = z.object({
  productId: id,
  productCode: z.string(),
  productName: z.string(),
  barcode: z.string().nullable(),
  unit: z.string(),
  expectedQty: z.number(),
})

export const countLineSchema = countedProduct.extend({
  id,
  clientId: id,
  sessionId: id,
  countedQty: z.number(),
  variance: z.number(),
  variancePercent: z.number().nullable().describe('Null for a new item.'),
  levelAfter: z
    .number()
    .describe('The level that the close leaves, with later movements.'),
  low: z.boolean().describe('levelAfter is below the minimum.'),
  entries: z
    .array(z.object({ clientId: id, qty: z.number(), userName: z.string() }))
    .describe('What it sums. Empty once the line is taken out.'),
  scannedBy: id,
  scannedAt: time,
  revision: z.int(),
  late: z.boolean().describe('It came after the close, and was not posted.'),
})

export const countChangesSchema = countSessionSchema.extend({
  lines: z.array(countLineSchema),
  lateEntries: z.array(countLineSchema),
})

export const countDetailSchema = countChangesSchema.extend({
  uncounted: z
    .array(countedProduct)
    .describe('On the books here, but scanned by nobody.'),
})

export const stepAnswerSchema = countDetailSchema.partial({
  lines: true,
  uncounted: true,
  lateEntries: true,
})

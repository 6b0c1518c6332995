import * as z from 'zod'
import { CATALOGUE_LIMIT } from '../catalogue.js'
import { ledgerKinds } from '../stock.js'
import {
  batchOf,
  code,
  id,
  line,
  pageQuery,
  quantity,
  signedQuantity,
  text,
  time,
  timeInput,
} from './fields.js'

const productFields = z.object({
  code,
  barcode: text(0, 100)
    .regex(/^[^\r\n\t]*$/, 'one_line')
    .nullish(),
  name: line(200),
  unit: line(20),
  minLevel: quantity,
})

export const newProductInput = productFields.extend({
  minLevel: quantity.default(0),
})

export const productChangeInput = productFields
  .extend({ retired: z.boolean() })
  .partial()

export const newLocationInput = z.object({ code, name: line(100) })

export const locationChangeInput = newLocationInput
  .extend({ retired: z.boolean() })
  .partial()

export const adjustmentInput = z.object({
  locationId: id,
  qty: quantity,
  reason: text(1, 300),
})

export const movementFeedInput = z.object({
  items: batchOf(
    z.object({
      clientId: text(1, 100),
      productCode: code,
      locationCode: code,
      change: signedQuantity,
      at: timeInput,
    })
  ),
})

export const locationSchema = z.object({
  id,
  code: z.string(),
  name: z.string(),
  retired: z.boolean(),
})

export const productSchema = z.object({
  id,
  code: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  unit: z.string(),
  minLevel: z.number(),
  onHand: z.number().describe('The sum over all locations.'),
  low: z.boolean().describe('At least one location is below minLevel.'),
  retired: z.boolean(),
})

const place = {
  locationId: id,
  locationCode: z.string(),
  locationName: z.string(),
}

const movementSchema = z.object({
  seq: z.int().describe('Its place in the ledger. Rises with arrival.'),
  kind: z.enum(ledgerKinds),
  ...place,
  change: z
    .number()
    .describe('For a checkpoint, how far the books were out when it arrived.'),
  qty: z.number().nullable().describe('The level that a checkpoint sets.'),
  superseded: z
    .boolean()
    .describe('It arrived after a later checkpoint, and changed nothing.'),
  reason: z.string().nullable(),
  at: time,
})

export const ledgerEntrySchema = movementSchema.extend({
  productId: id,
  productCode: z.string(),
  clientId: z.string().nullable(),
  refId: id.nullable().describe('The count session that posted it.'),
  userName: z.string().nullable(),
  createdAt: time,
})

export const productDetailSchema = productSchema.extend({
  stock: z.array(
    z.object({
      productId: id,
      ...place,
      qty: z.number(),
      low: z.boolean(),
      updatedAt: time,
    })
  ),
  lastMovement: movementSchema.nullable(),
})

export const catalogueQuery = pageQuery.extend({
  room: z.coerce
    .number()
    .int()
    .min(1)
    .max(CATALOGUE_LIMIT)
    .default(CATALOGUE_LIMIT)
    .describe('How many products the caller can hold.'),
})

export const cataloguePageSchema = z.object({
  packed: z.unknown().describe('The changed products, in the app’s own form.'),
  cursor: z.string(),
  hasMore: z.boolean(),
  skipped: z.boolean().describe('More changed than there is room for.'),
  restarted: z.boolean().describe('The cursor is of another database.'),
})

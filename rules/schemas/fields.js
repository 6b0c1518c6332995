import * as z from 'zod'
import { MAX_QUANTITY, fromThousandths, toThousandths } from '../quantities.js'

// PostgreSQL cannot store NUL, and half a surrogate pair would come back changed.
const unstorable = /[\0\ud800-\udfff]/u
const EARLIEST_TIME = Date.UTC(2000, 0, 1)
const MAX_BATCH = 5000

export const text = (min, max) =>
  z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !unstorable.test(value), 'bad_character')

export const line = (max) => text(1, max).regex(/^[^\r\n\t]*$/, 'one_line')
export const code = line(40)
export const id = z.guid('not_an_id').toLowerCase()
export const date = z.iso.date('not_a_date')
export const productionDate = date.regex(/^2/, 'date_out_of_reach')

export const email = z
  .string()
  .trim()
  .min(1)
  .max(254)
  .regex(z.regexes.html5Email, 'not_an_email')

// `time` describes an answer. `timeInput` reads a request's time as milliseconds.
export const time = z.iso.datetime()
export const timeInput = z.iso
  .datetime({
    offset: true,
    error: ({ input }) => (input ? 'not_a_time' : 'required'),
  })
  .transform((value) => Date.parse(value))
  .refine((ms) => ms >= EARLIEST_TIME, 'too_early')

const quantityFrom = (least) =>
  z
    .number()
    .min(least)
    .max(MAX_QUANTITY)
    .refine(
      (amount) => fromThousandths(toThousandths(amount)) === amount,
      'too_many_decimals'
    )

export const quantity = quantityFrom(0)
export const signedQuantity = quantityFrom(-MAX_QUANTITY)

// The length is checked first, so that too long a list is refused unread.
export const batchOf = (item) =>
  z.preprocess((items, context) => {
    if (items?.length > MAX_BATCH) {
      context.addIssue({
        code: 'too_big',
        origin: 'array',
        maximum: MAX_BATCH,
      })
    }
    return items
  }, z.array(item).max(MAX_BATCH))

export const idParams = z.object({ id })

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(500).default(50),
  after: z.string().max(4000).optional(),
})

// The query of a table that searches and sorts. The first sort is the default.
export const tableQuery = (sorts, order = 'asc') =>
  pageQuery.extend({
    q: z.string().max(200).optional(),
    sort: z.enum(sorts).default(sorts[0]),
    order: z.enum(['asc', 'desc']).default(order),
  })

export const flag = z.stringbool()

// One choice, or several with commas between them.
export const choices = (values) =>
  z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(values)))

export const pageOf = (item) =>
  z.object({ items: z.array(item), next: z.string().nullable() })

import * as z from 'zod'
import { id, time } from './fields.js'

export const mailHealthSchema = z.object({
  isSet: z.boolean(),
  server: z.string().nullable(),
  from: z.string().nullable(),
  retrying: z.int(),
  givenUp: z.int(),
})

export const failedMailSchema = z.object({
  id,
  recipient: z.string(),
  subject: z.string(),
  attempts: z.int(),
  lastError: z.string(),
  createdAt: time,
  nextTryAt: time.nullable().describe('Null once it is given up on.'),
})

export const testMailSchema = z.object({ recipient: z.string() })

import * as z from 'zod'
import { line } from './fields.js'

function isTimeZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }))
  } catch {
    return false
  }
}

export const timeZone = line(64).refine(isTimeZone, 'not_a_time_zone')

const delaySeconds = z.int().min(1).max(86_400)

export const plantChangeInput = z
  .object({
    name: line(100),
    timeZone,
    shiftStarts: z
      .array(z.iso.time({ precision: -1, error: 'not_a_clock_time' }))
      .min(1)
      .max(4),
    mailAfterSeconds: delaySeconds,
    escalateAfterSeconds: z
      .array(delaySeconds)
      .length(2)
      .refine(([first, second]) => first <= second, 'escalation_order'),
  })
  .partial()

export const plantSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  shiftStarts: z.array(z.string()),
  mailAfterSeconds: z.int(),
  escalateAfterSeconds: z.array(z.int()),
})

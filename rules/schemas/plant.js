import * as z from 'zod'
import { date, line, time } from './fields.js'

function isTimeZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }))
  } catch {
    return false
  }
}

export const timeZone = line(64).refine(isTimeZone, 'not_a_time_zone')

const goesOnceRoundTheClock = (starts) =>
  starts.filter((start, index) => start <= starts.at(index - 1)).length === 1

const delaySeconds = z.int().min(1).max(86_400)

export const plantChangeInput = z
  .object({
    name: line(100),
    timeZone,
    shiftStarts: z
      .array(z.iso.time({ precision: -1, error: 'not_a_clock_time' }))
      .min(1)
      .max(4)
      .refine(goesOnceRoundTheClock, 'shifts_out_of_order'),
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
  shiftsApplyFrom: date
    .nullable()
    .describe(
      'The production date from which a changed zone or shifts will apply.'
    ),
  mailAfterSeconds: z.int(),
  escalateAfterSeconds: z.array(z.int()),
})

export const shiftSchema = z.object({
  date,
  shift: z.int(),
  from: time,
  to: time,
})

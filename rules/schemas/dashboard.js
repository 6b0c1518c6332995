import * as z from 'zod'
import { MAX_RANGE_DAYS } from '../reports/period.js'
import { date, productionDate, time } from './fields.js'

export const shiftNumber = z.coerce.number().int().min(1).max(4)

// A filter that is left blank, as in `?from=&to=&shift=`, is no filter.
const unlessBlank = (field) =>
  z.preprocess((value) => value || undefined, field.optional()).optional()

export const rangeInput = z.object({ from: productionDate, to: productionDate })

export const filterQuery = z.object({
  from: unlessBlank(productionDate),
  to: unlessBlank(productionDate).describe('Today, unless given.'),
  days: unlessBlank(
    z.coerce.number().int().min(1).max(MAX_RANGE_DAYS)
  ).describe('With no `from`: how many days, up to `to`. 7 unless given.'),
  shift: unlessBlank(shiftNumber),
})

export const figure = z.number().nullable()

export const outputFigures = {
  cures: z.int(),
  defects: z.int(),
  defectPercent: figure,
}

export const snapshotSchema = z.object({
  takenAt: time,
  scope: z
    .object({
      plantName: z.string(),
      timeZone: z.string(),
      utcOffsets: z
        .array(z.object({ from: time, minutes: z.int() }))
        .optional()
        .describe("In a report or handover: the zone's offsets at its times."),
      today: date,
      shiftCount: z.int(),
      from: date,
      to: date,
      shift: z.int().nullable(),
    })
    .describe('What the figures cover, in production dates.'),
})

export const dashboardSchema = snapshotSchema.extend({
  kpis: z.object({
    outputToday: z.int(),
    output: z.int(),
    defectPercent: figure,
    presses: z.int(),
    pressesRunning: z.int(),
    pressesDown: z.int(),
    openIssues: z.int(),
    criticalIssues: z.int(),
    lowStockItems: z.int(),
    lowSinceToday: z.int(),
  }),
  recorded: z
    .object({
      presses: z.boolean(),
      cures: z.boolean(),
      curesToday: z.boolean(),
      issues: z.boolean(),
      stock: z.boolean(),
    })
    .describe('Where one is false, a zero in `kpis` stands for no data.'),
  series: z.object({
    shifts: z.array(z.object({ date, shift: z.int(), ...outputFigures })),
  }),
})

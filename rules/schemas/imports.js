import * as z from 'zod'
import {
  dateStyles,
  encodings,
  fileFormats,
  importColumns,
  numberStyles,
} from '../imports.js'
import { flag, productionDate, text, time, timeInput } from './fields.js'

const json = z.string().transform((source, context) => {
  try {
    return JSON.parse(source)
  } catch {
    context.addIssue('not_json')
    return z.NEVER
  }
})

export function importOptions(kind) {
  const field = z.enum(Object.keys(importColumns[kind]))
  const column = z.union([z.int().min(1), text(1, 200)]).nullable()
  return z
    .object({
      dryRun: flag,
      progress: flag.describe('Answer with lines of JSON as the work goes on.'),
      encoding: z.string().toLowerCase().pipe(z.enum(encodings)),
      numberStyle: z.enum(numberStyles).describe('The decimal mark.'),
      dateStyle: z.enum(dateStyles),
      sheet: z.string().max(200),
      headerRow: z.coerce.number().int().min(1),
      columns: json
        .pipe(z.partialRecord(field, column))
        .describe('JSON: for a field, its heading, its column number or null.'),
      values: json
        .pipe(z.partialRecord(field, text(0, 200)))
        .describe('JSON: for a field, one value that holds for every row.'),
      ...(kind === 'users' && { invite: flag }),
      ...(kind === 'stock' && { asOf: timeInput, addLocations: flag }),
      ...(kind === 'cures' && { skipOverlaps: flag }),
    })
    .partial()
}

export const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  overlapping: z
    .int()
    .optional()
    .describe('Rows of cures whose shifts already had cures from elsewhere.'),
})

const layoutSchema = z.object({
  sheet: z.string().optional(),
  sheets: z.array(z.string()).optional(),
  headerRow: z.int(),
  totalRow: z.int().nullable(),
  rowCount: z.int(),
  headings: z.array(z.string()),
  examples: z.array(z.array(z.string())),
  columns: z.record(z.string(), z.int().nullable()),
})

const values = z.record(z.string(), z.unknown())

export const importPreviewSchema = importResultSchema
  .extend({
    layout: layoutSchema,
    samples: z.array(
      z.object({ row: z.int(), before: values.optional(), after: values })
    ),
    invitations: z.int().describe('How many `invite` would send.'),
    newLocations: z.int(),
    superseded: z
      .int()
      .describe('Levels that were set after `asOf`, and stay.'),
    asOf: time.nullable().describe('When stock levels hold; null for now.'),
    overlaps: z.array(
      z.object({
        row: z.int().describe('The first of its rows.'),
        pressCode: z.string(),
        from: time,
        to: time,
        cures: z.int().describe('What the file would add in that time.'),
        recorded: z.int().describe('What the press has there from elsewhere.'),
      })
    ),
    problems: z.array(
      z.object({
        row: z.int().nullable(),
        column: z.string().nullable(),
        code: z.string(),
        message: z.string(),
      })
    ),
    hasMoreProblems: z.boolean(),
  })
  .partial()

export const fileQuery = z.object({
  format: z.enum(fileFormats).default('csv'),
})

export const datedFileQuery = fileQuery.extend({
  from: productionDate.optional(),
  to: productionDate.optional(),
})

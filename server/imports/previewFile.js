import { pick } from 'es-toolkit'
import { importColumns } from '#rules/imports.js'
import { planJob, startJob } from './job.js'
import { isFilled } from './reading/findHeader.js'
import { matchColumns } from './reading/matchColumns.js'
import { cellAsText, readRecords } from './reading/readRecords.js'
import { readTable } from './reading/readTable.js'

const SAMPLES_OF_EACH = 25
const EXAMPLE_ROWS = 50
const EXAMPLES = 3

const layoutOf = (table, columns) => ({
  ...pick(table, ['sheet', 'sheets', 'headerRow', 'totalRow']),
  columns,
  rowCount: table.body.length,
  headings: table.headings.map(cellAsText),
  examples: table.headings.map((_heading, index) =>
    table.body
      .slice(0, EXAMPLE_ROWS)
      .map(({ cells }) => cells[index])
      .filter(isFilled)
      .slice(0, EXAMPLES)
      .map(cellAsText)
  ),
})

function samplesOf({ created, updated }, kind) {
  const fields = Object.keys(importColumns[kind])
  return [updated, created]
    .flatMap((changes) => changes.slice(0, SAMPLES_OF_EACH))
    .map(({ row, before, after }) => ({
      row,
      before: before && pick(before, fields),
      after: pick(after, fields),
    }))
}

// Tells how a file is read and what it would change, as far as it can be read.
export default async function previewFile(db, request) {
  const job = await startJob(db, request)
  let layout
  try {
    const table = await readTable(job)
    layout = layoutOf(table, matchColumns(table, job))
    const records = readRecords(table, layout.columns, job)
    const plan = await planJob(db, records, job)
    const samples = samplesOf(plan, job.kind)
    return { ...plan.counts, ...plan.notes, layout, samples, problems: [] }
  } catch (error) {
    if (error.code !== 'import_refused') throw error
    return { layout, ...pick(error.body, ['problems', 'hasMoreProblems']) }
  }
}

import { noop } from 'es-toolkit'
import { excerptOf } from '#rules/text.js'
import { partsOf } from '../bulk/parts.js'
import { countWritesTo } from '../bulk/subjects.js'
import { writeAsPlanned } from '../bulk/writeAsPlanned.js'
import { planJob, startJob } from './job.js'
import { matchColumns } from './reading/matchColumns.js'
import { readRecords } from './reading/readRecords.js'
import { readTable } from './reading/readTable.js'
import { subjectOf } from './subjectOf.js'

async function readFile(job) {
  const table = await readTable(job)
  const columns = matchColumns(table, job)
  return readRecords(table, columns, job)
}

const auditEntryOf = ({ kind, filename = '' }, counts) => ({
  kind: 'import',
  action: 'imported',
  label: excerptOf(
    `${filename} (${kind})`.replace(/[\p{Cc}\p{Cs}]/gu, '').trim()
  ),
  changes: Object.entries(counts).map(([field, to]) => ({
    field,
    from: null,
    to,
  })),
})

async function planBulk(db, records, job) {
  const { counts, accept, toParts, tidy } = await planJob(db, records, job)
  const parts = [
    ...(await toParts()),
    ...partsOf('audit', [auditEntryOf(job, counts)], { admin: job.admin }),
  ]
  const rowsUpTo = (place) =>
    Math.round((records.length * (place + 1)) / parts.length)
  job.progress('saving', 0, records.length)
  return {
    counts,
    tidy,
    parts,
    accept,
    onSaved: (place) => job.progress('saving', rowsUpTo(place), records.length),
  }
}

export default async function importFile(db, request) {
  const job = await startJob(db, request)
  const records = await readFile(job)
  if (job.options.dryRun) return (await planJob(db, records, job)).counts

  const subject = subjectOf(job.kind)
  const { counts, tidy } = await writeAsPlanned(db, {
    subject,
    markOf: (db) => countWritesTo(db, subject),
    plan: (db) => planBulk(db, records, job),
  })
  // The file is imported by now, whatever becomes of the tidying.
  await tidy?.(db).catch(noop)
  return counts
}

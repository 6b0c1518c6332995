import { groupBy } from 'es-toolkit'
import { refusal } from '#rules/errors.js'
import { cureProblem } from '#rules/cures.js'
import { cureEntryInput } from '#rules/schemas/cures.js'
import { isoTime } from '#rules/time.js'
import { findOverlaps } from '../../cures/findOverlaps.js'
import { ledgerRowsAt, momentOf } from '../../cures/ledgerRowsAt.js'
import { cureParts } from '../../cures/recordCures.js'
import { entryNumberOf, outputKinds } from '../exports/cureRows.js'
import { aftersOf, valuesIn } from '../planning/compareRecords.js'
import { reportingUnknown } from '../planning/lookUp.js'
import { repeatChecker } from '../planning/repeats.js'
import { pressesByCode } from './presses.js'

const schema = cureEntryInput.partial({ clientId: true })

// Gives a function from an entry to the recorded rows that it repeats.
async function recordedLookUp(db, entries) {
  const rows = await ledgerRowsAt(db, entries, outputKinds)
  const byMoment = groupBy(rows, momentOf)
  return (entry) =>
    (byMoment[momentOf(entry)] ?? []).filter(
      (row) =>
        !entry.clientId ||
        entry.clientId === entryNumberOf(row) ||
        (!entryNumberOf(row) && row.count === entry.count)
    )
}

// Of two new rows at one moment, each needs its own number to tell it from the other.
function withoutRepeats(entries, recordedAs, problems) {
  const isFirst = repeatChecker(problems, 'at')
  const unnumbered = new Set(
    entries.filter(({ clientId }) => !clientId).map(momentOf)
  )
  return entries.filter((entry) => {
    const moment = momentOf(entry)
    const isUnclear = unnumbered.has(moment) && recordedAs(entry).length === 0
    const key = isUnclear ? moment : `${moment} ${entry.clientId}`
    return isFirst(entry.row, key, `${entry.pressCode}, ${isoTime(entry.at)}`)
  })
}

export default async function planCures(db, records, job) {
  const { problems, progress, startedAt } = job
  const pressOf = reportingUnknown(
    await pressesByCode(db, valuesIn(records, 'pressCode')),
    problems,
    'pressCode',
    'unknown_press'
  )
  const check = (entry) =>
    problems.check(entry.row, schema, { ...entry, at: isoTime(entry.at) })
  const placed = records.flatMap(({ row, values }) => {
    if (!values.pressCode || !values.at) return check({ row, ...values }) ?? []
    const press = pressOf(row, values.pressCode)
    return press ? { row, ...values, pressId: press.id } : []
  })
  const recordedAs = await recordedLookUp(db, placed)
  const entries = withoutRepeats(placed, recordedAs, problems)

  const fresh = entries.flatMap((entry, index) => {
    progress('comparing', index, entries.length)
    const { row, count, defects } = entry
    const recorded = recordedAs(entry)
    const agrees = (old) =>
      old.count === count && old.defects === (defects ?? old.defects)
    if (recorded.length > 0) {
      if (!recorded.some(agrees)) {
        const [{ count: cures, defects }] = recorded
        problems.add(row, 'count', 'cure_differs', { cures, defects })
      }
      return []
    }
    const after = check(entry)
    const problem = after && cureProblem(after, startedAt)
    if (problem) problems.addRefusal(row, problem.field, refusal(problem.code))
    return after ? { row, after } : []
  })

  problems.refuseIfAny()
  const { rows, overlaps } = await findOverlaps(db, entries, fresh)
  const created = job.options.skipOverlaps
    ? fresh.filter(({ row }) => !rows.has(row))
    : fresh
  const counts = rows.size > 0 && { overlapping: rows.size }

  const toParts = () => cureParts(db, aftersOf(created))
  return { created, updated: [], counts, notes: { overlaps }, toParts }
}

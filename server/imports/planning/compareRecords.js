import { importColumns } from '#rules/imports.js'
import { identityKey } from '#rules/text.js'
import { tidyText } from '../reading/texts.js'
import { repeatChecker } from './repeats.js'

function saysTheSame(stored, given, ignoresCase) {
  if (typeof stored !== 'string' || !given) return stored === given
  return ignoresCase
    ? identityKey(stored) === identityKey(given)
    : tidyText(stored) === given
}

// Sorts a master list's rows into new and changed records. `key` is the field
// that finds a stored record through `storedOf`. In the `caseless` fields, the
// stored spelling stays.
export function compareRecords(
  records,
  job,
  { key, storedOf, schema, caseless = [key] }
) {
  const { kind, problems, progress } = job
  const fields = Object.keys(importColumns[kind])
  const isFirst = repeatChecker(problems, key)
  const missing = fields.filter(
    (field) =>
      importColumns[kind][field].presence === 'required' &&
      records[0]?.values[field] === undefined
  )
  const plan = { created: [], updated: [] }

  for (const [index, { row, values }] of records.entries()) {
    progress('comparing', index, records.length)
    const name = values[key]
    if (name && !isFirst(row, identityKey(name), name)) continue
    const before = name && storedOf(name)
    if (name && !before && missing.length > 0) {
      for (const field of missing) {
        problems.add(row, field, 'no_column_for_new', { name: field })
      }
      problems.refuseIfAny()
    }

    const input = { ...before }
    for (const [field, given] of Object.entries(values)) {
      if (!saysTheSame(input[field], given, caseless.includes(field)))
        input[field] = given
    }
    const checked = problems.check(row, schema, input)
    if (!checked) continue
    const after = Object.assign(input, checked)
    if (!before) plan.created.push({ row, after })
    else if (fields.some((field) => after[field] !== before[field])) {
      plan.updated.push({ row, before, after })
    }
  }
  return plan
}

export const aftersOf = (changes) => changes.map(({ after }) => after)

export const valuesIn = (records, field) =>
  records.map(({ values }) => values[field]).filter(Boolean)

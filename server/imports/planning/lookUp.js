import { identityKey } from '#rules/text.js'

// Gives a function from a value of `field`, however typed, to its record.
export function lookUpBy(field, records) {
  const byKey = new Map(
    records.map((record) => [identityKey(record[field]), record])
  )
  return (value) => byKey.get(identityKey(value))
}

// Wraps such a function to report each code that it does not know, once.
export function reportingUnknown(lookUp, problems, column, problem) {
  const reported = new Set()
  return (row, value) => {
    const record = lookUp(value)
    if (!record && !reported.has(value)) {
      reported.add(value)
      problems.add(row, column, problem, { value })
    }
    return record
  }
}

import { compareNaturally } from '../text.js'

// With nothing to divide by there is no figure, which is not the same as zero.
export const ratioOf = (part, whole) => (whole > 0 ? part / whole : null)
export const percentOf = (part, whole) => ratioOf(part * 100, whole)

export const totalOf = (rows, field) =>
  rows.reduce((sum, row) => sum + row[field], 0)

export function meanOf(rows, field) {
  const known = rows.filter((row) => row[field] != null)
  return ratioOf(totalOf(known, field), known.length)
}

export function groupsOf(rows, keyOf) {
  const groups = new Map()
  for (const row of rows) {
    const key = keyOf(row)
    if (groups.has(key)) groups.get(key).push(row)
    else groups.set(key, [row])
  }
  return groups
}

// One row for each value of `fields`: that value, and `figuresOf` its rows.
export function breakDown(rows, fields, figuresOf) {
  const keyOf = (row) => fields.map((field) => row[field]).join('\n')
  return [...groupsOf(rows, keyOf)]
    .sort(([left], [right]) => compareNaturally(left, right))
    .map(([, group]) => ({
      ...Object.fromEntries(fields.map((field) => [field, group[0][field]])),
      ...figuresOf(group),
    }))
}

export const mostFirst = (field) => (left, right) => right[field] - left[field]

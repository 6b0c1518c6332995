import { withoutFormulaGuard } from '#rules/csv.js'
import { importColumns } from '#rules/imports.js'
import { Fault, shortText } from '../problems.js'
import { isFilled } from './findHeader.js'
import { numberReader } from './numbers.js'
import { readChoice, readCode, readFlag, readText, tidyText } from './texts.js'
import { timeReader } from './times.js'

const spreadsheetError = /^#(N\/A|NAME\?|[A-Z]{3,}(\/0)?!|#{3,})$/

export const cellAsText = (cell) =>
  cell instanceof Date
    ? (cell.toJSON() ?? '').slice(0, 16).replace('T', ' ')
    : shortText(String(cell))

// ="00417" is how an ERP makes Excel keep a code's zeros.
const csvText = (text) =>
  withoutFormulaGuard(tidyText(text).replace(/^="([^"]*)"$/, '$1'))

function damageIn(cell, { encoding = 'utf-8' }) {
  if (typeof cell !== 'string') return null
  if (cell.includes('\ufffd')) {
    return new Fault('wrong_encoding', { encoding: encoding.toUpperCase() })
  }
  if (/\p{Cc}/u.test(cell)) return new Fault('control_character')
  return spreadsheetError.test(cell) ? new Fault('spreadsheet_error') : null
}

// A separator inside an unquoted value pushes the row's other values aside.
function reportShiftedRows({ headings, body, separator }, problems) {
  const { length } = headings
  const longer = body.filter(({ cells }) => cells.length > length)
  for (const { row, cells } of longer) {
    if (longer.length < body.length || cells.slice(length).some(isFilled)) {
      problems.add(row, null, 'too_many_values', { separator })
    }
  }
}

// Gives `{ row, values }` for each sound row. A field with no column is left
// out of `values`, and an empty cell is null.
export function readRecords(table, columns, job) {
  const { kind, options, timeZone, problems, progress } = job
  const { body, separator } = table
  if (separator) reportShiftedRows(table, problems)
  problems.refuseIfAny()
  const tidy = separator ? csvText : tidyText

  const fields = Object.entries(importColumns[kind])
    .filter(([name]) => columns[name] || options.values?.[name])
    .map(([name, { type }]) => ({
      name,
      type,
      cells: body.map(({ cells }) => {
        const cell = options.values?.[name] || cells[columns[name] - 1]
        return typeof cell === 'string' ? tidy(cell) || null : (cell ?? null)
      }),
    }))
  const cellsOfType = (wanted) =>
    fields
      .flatMap(({ type, cells }) => (type === wanted ? cells : []))
      .filter((cell) => cell !== null)
  const readers = {
    text: readText,
    code: readCode,
    choice: readChoice,
    flag: readFlag,
    number: numberReader(cellsOfType('number'), { ...options, separator }),
    time: timeReader(cellsOfType('time'), { ...options, timeZone }),
  }

  return body.flatMap(({ row }, index) => {
    progress('checking', index, body.length)
    const values = {}
    let isSound = true
    for (const { name, type, cells } of fields) {
      const cell = cells[index]
      const value =
        cell === null ? null : (damageIn(cell, options) ?? readers[type](cell))
      values[name] = value
      if (value instanceof Fault) {
        const params = { ...value.params, value: cellAsText(cell) }
        problems.add(row, name, value.code, params)
        isSound = false
      }
    }
    return isSound ? { row, values } : []
  })
}

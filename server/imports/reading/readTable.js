import { importLimits } from '#rules/imports.js'
import { fileRefusal, limitRefusal } from '../problems.js'
import { findHeader } from './findHeader.js'

const ZIP_START = '504b0304'
const OLD_OFFICE_START = 'd0cf11e0'

async function readRows(bytes, kind, options) {
  const start = bytes.toString('hex', 0, 4)
  if (start === OLD_OFFICE_START) throw fileRefusal('old_workbook')
  return start === ZIP_START
    ? (await import('./readWorkbook.js')).readWorkbook(bytes, kind, options)
    : (await import('./readCsv.js')).readCsv(bytes, kind, options)
}

// A report may rule off its header with a row of dashes.
const saysSomething = (cell) => /[^\s\p{Cc}=_-]/u.test(cell ?? '')

function isTotal({ cells }) {
  const words = cells.filter((cell) => /\p{L}/u.test(cell ?? ''))
  return words.length === 1 && /^\s*(grand )?totals?:?\s*$/i.test(words[0])
}

// Gives a file's `headings`, and its `body` of `{ row, cells }`, with rows
// numbered as a spreadsheet shows them.
export async function readTable({ bytes, kind, options }) {
  const { rows, ...source } = await readRows(bytes, kind, options)
  const headerRow =
    options.headerRow ?? findHeader(rows, kind, options)?.index + 1
  const header = rows[headerRow - 1]
  if (!header) throw fileRefusal('no_header')
  if (header.length > importLimits.columns) {
    throw limitRefusal('too_many_columns', importLimits.columns)
  }

  // A printed report repeats its header on each page.
  const isHeader = (cells) => header.every((cell, at) => cell === cells[at])
  const body = rows
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(headerRow)
    .filter(({ cells }) => cells.some(saysSomething) && !isHeader(cells))
  const totalRow =
    body.length > 1 && isTotal(body.at(-1)) ? body.pop().row : null
  if (body.length > importLimits.rows[kind]) {
    throw limitRefusal('too_many_rows', importLimits.rows[kind])
  }
  const headings = header.map((cell) => String(cell ?? '').trim())
  return { ...source, headerRow, totalRow, headings, body }
}

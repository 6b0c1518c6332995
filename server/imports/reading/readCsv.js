import iconv from 'iconv-lite'
import Papa from 'papaparse'
import { importLimits } from '#rules/imports.js'
import { fileRefusal, limitRefusal } from '../problems.js'
import { HEADER_SEARCH_ROWS, likeliestTable } from './findHeader.js'

const separators = [',', ';', '\t', '|']
// Excel reads this line and does not show it as a row.
const separatorLine = /^"?sep=.*\n/i

// The parser takes a quote as one only if no space stands before it.
const closeUpQuotes = (text, separator) =>
  text.includes(' "')
    ? text.replace(
        new RegExp(`(^|[${separator}\n]) *("[^"]*(?:""[^"]*)*")`, 'g'),
        '$1$2'
      )
    : text

const parse = (text, delimiter, preview) =>
  Papa.parse(closeUpQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview,
  })

export function readCsv(bytes, kind, options) {
  const { encoding = 'utf-8' } = options
  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(separatorLine, '')
  const start = text.slice(0, 100_000)
  if (start.split('\n', 1)[0].includes('\0')) {
    throw fileRefusal('not_text', { encoding: encoding.toUpperCase() }, 1)
  }

  const readings = separators.map((separator) => ({
    separator,
    rows: parse(start, separator, HEADER_SEARCH_ROWS).data,
  }))
  const { separator } = likeliestTable(readings, kind, options)
  const mostRows = importLimits.rows[kind] + HEADER_SEARCH_ROWS
  const { data, errors } = parse(text, separator, mostRows + 1)
  if (data.length > mostRows) {
    throw limitRefusal('too_many_rows', importLimits.rows[kind])
  }
  if (errors.length > 0) throw fileRefusal('open_quote', {}, errors[0].row + 1)
  return { rows: data, separator }
}

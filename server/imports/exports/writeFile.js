import { IANAZone } from 'luxon'
import { toCsv } from '#rules/csv.js'
import { isoTime, MINUTE } from '#rules/time.js'

// A template's empty rows carry the Text format, so that typed codes keep their zeros.
const TEMPLATE_ROWS = 2000
const widths = { text: 36, time: 26, number: 16, flag: 10 }

const plainValues = { time: isoTime, plantTime: isoTime, flag: Boolean }
const plainValue = (value, type) =>
  value == null ? null : (plainValues[type]?.(value) ?? value)

function writeCsv(columns, rows) {
  const types = Object.values(columns)
  const lines = rows.map((row) =>
    row.map((value, at) => plainValue(value, types[at]))
  )
  return Buffer.from(toCsv([Object.keys(columns), ...lines]))
}

// A `time` stays text, as a spreadsheet's dates have neither zone nor exact milliseconds.
function cellOf(value, type, zone) {
  if (type === 'number' || type === 'flag') return plainValue(value, type)
  if (type === 'plantTime' && value) {
    const wallClock = new Date(value + zone.offset(value) * MINUTE)
    return { value: wallClock, format: 'yyyy-mm-dd hh:mm' }
  }
  return { value: plainValue(value, type), type: String, format: '@' }
}

async function writeWorkbook(columns, rows, { sheet, timeZone }) {
  const { default: writeExcelFile } = await import('write-excel-file/node')
  const types = Object.values(columns)
  const zone = IANAZone.create(timeZone)
  const header = Object.keys(columns).map((value) => ({
    value,
    fontWeight: 'bold',
  }))
  const body = (rows.length > 0 ? rows : Array(TEMPLATE_ROWS).fill([])).map(
    (row) => types.map((type, at) => cellOf(row[at], type, zone))
  )
  return writeExcelFile([header, ...body], {
    sheet,
    stickyRowsCount: 1,
    columns: types.map((type) => ({ width: widths[type] ?? 22 })),
  }).toBuffer()
}

export const fileWriters = { csv: writeCsv, xlsx: writeWorkbook }

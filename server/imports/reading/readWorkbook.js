import { zipSync } from 'fflate'
import readExcelFile from 'read-excel-file/node'
import { Refusal } from '#rules/errors.js'
import { fileRefusal } from '../problems.js'
import { likeliestTable } from './findHeader.js'
import { cellsAsShown, refuseHugeSheets } from './sheetXml.js'
import { unpackWorkbook } from './unpackWorkbook.js'

// Packed anew, so that the reader gets only what was checked.
async function checkedWorkbook(bytes, kind) {
  const parts = await unpackWorkbook(bytes)
  refuseHugeSheets(parts.values(), kind)
  const asShown = cellsAsShown(parts.get('xl/styles.xml'))
  const files = [...parts].map(([name, xml]) => [
    name,
    Buffer.from(asShown(xml)),
  ])
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }).buffer)
}

async function readSheets(bytes, kind) {
  try {
    const sheets = await readExcelFile(await checkedWorkbook(bytes, kind))
    return sheets.map(({ sheet, data }) => ({ sheet, rows: data }))
  } catch (error) {
    throw error instanceof Refusal ? error : fileRefusal('damaged_workbook')
  }
}

export async function readWorkbook(bytes, kind, options) {
  const all = await readSheets(bytes, kind)
  const sheets = all.map(({ sheet }) => sheet)
  const wanted = all.filter(({ sheet }) => sheet === (options.sheet ?? sheet))
  if (wanted.length === 0) {
    throw fileRefusal('no_such_sheet', { sheets: sheets.join(', ') })
  }
  return { ...likeliestTable(wanted, kind, options), sheets }
}

import { columnNumber, importLimits } from '#rules/imports.js'
import { limitRefusal } from '../problems.js'
import { HEADER_SEARCH_ROWS } from './findHeader.js'

const placedTag =
  /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r=["']([A-Z]*)([^"'<>]*)["'][^<>]*>/g
const wholeNumberCell = /<c r="(\w+)" s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g
// An empty row takes as much memory as this many cells.
const ROW_COST = 4

// The workbook reader fills the whole rectangle up to the furthest value, so
// one stray cell in a tiny file could take all the memory.
export function refuseHugeSheets(parts, kind) {
  let cells = 0
  for (const xml of parts) {
    let [lastRow, height, width] = [0, 0, 0]
    for (const [tag, letters, row] of xml.matchAll(placedTag)) {
      lastRow = Math.max(lastRow, Number(row) || 0)
      if (!letters || tag.endsWith('/>')) continue
      height = lastRow
      width = Math.max(width, columnNumber(letters))
    }
    if (height > importLimits.rows[kind] + HEADER_SEARCH_ROWS) {
      throw limitRefusal('too_many_rows', importLimits.rows[kind])
    }
    cells += height * width + lastRow * ROW_COST
    if (cells > importLimits.cells) {
      throw limitRefusal('too_many_cells', importLimits.cells)
    }
  }
}

// For each cell style, how many digits a format such as 00000 pads to.
function paddedWidths(styles) {
  const idOf = (tag) => tag.match(/numFmtId="(\d+)"/)?.[1]
  const widths = new Map(
    (styles.match(/<numFmt [^<>]*>/g) ?? []).map((tag) => [
      idOf(tag),
      tag.match(/formatCode="(0{2,40})"/)?.[1].length,
    ])
  )
  const cellStyles = styles.split('cellXfs')[1]?.match(/<xf\b[^<>]*>/g) ?? []
  return cellStyles.map((tag) => widths.get(idOf(tag)))
}

// The workbook reader would take #N/A as an empty cell, and 417 shown as 00417
// as 417. This gives a function that makes both the text that the sheet shows.
export function cellsAsShown(styles = '') {
  const widths = paddedWidths(styles)
  const pad = (cell, place, style, digits) =>
    widths[style] > digits.length
      ? `<c r="${place}" t="str"><v>${digits.padStart(widths[style], '0')}</v>`
      : cell
  return (xml) =>
    (widths.some(Boolean) ? xml.replace(wholeNumberCell, pad) : xml).replace(
      / t="e"(?=[^<>]{0,80}>)/g,
      ' t="str"'
    )
}

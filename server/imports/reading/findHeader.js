import { maxBy } from 'es-toolkit'
import { importColumns, importLimits } from '#rules/imports.js'
import { foldText } from '#rules/text.js'

export const HEADER_SEARCH_ROWS = 50

export const isFilled = (cell) => cell != null && /\S/.test(cell)

export const headingKey = (heading) =>
  foldText(String(heading ?? '')).replace(/[^\p{L}\p{N}%]/gu, '')

function knownHeadings(kind, { columns = {} }) {
  const names = Object.entries(importColumns[kind]).flatMap(
    ([field, { aliases }]) => [field, ...aliases, columns[field]]
  )
  return new Set(
    names.filter((name) => typeof name === 'string').map(headingKey)
  )
}

// The header is the row that names the most columns. A title may name one by
// chance, so short of two it is the first row that is about as wide as the table.
export function findHeader(rows, kind, options) {
  const known = knownHeadings(kind, options)
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((cells, index) => {
    const filled = cells.slice(0, importLimits.columns).filter(isFilled)
    const named = filled.map(headingKey).filter((key) => known.has(key))
    return { index, width: filled.length, named: new Set(named).size }
  })
  const best = maxBy(candidates, ({ named }) => named)
  if (best?.named >= 2) return best
  const widest = Math.max(...candidates.map(({ width }) => width))
  return candidates.find(({ width }) => width > widest / 2)
}

// Of a workbook's sheets, or of the ways to split a text, the one with the best header.
// A sheet of products has a location's columns too, so the narrower of two wins.
export const likeliestTable = (tables, kind, options) =>
  maxBy(tables, ({ rows }) => {
    const { named = 0, width = 0 } = findHeader(rows, kind, options) ?? {}
    return named >= 2 ? named * importLimits.columns - width : width
  })

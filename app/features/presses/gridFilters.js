import { compareNaturally, matchesSearch } from '#rules/text.js'
import { colors } from '../../styles/theme'

export const counters = {
  running: { color: colors.good, counts: ({ status }) => status === 'running' },
  down: { color: colors.danger, counts: ({ status }) => status === 'down' },
  stopped: {
    color: colors.muted,
    counts: ({ status }) => status !== 'running' && status !== 'down',
  },
  due: {
    color: colors.amber,
    counts: ({ bladder }) => Boolean(bladder) && bladder.wear !== 'ok',
  },
}

export const linesOf = (presses) =>
  [...new Set(presses.map(({ line }) => line))].sort(compareNaturally)

const withoutMarks = (text) => text?.replace(/[-_./\s]/g, '')

// "p12" finds P-12: a dash is hard to hit in gloves.
export const codeMatches = (search, ...codes) =>
  !search || matchesSearch(withoutMarks(search), ...codes.map(withoutMarks))

export const pressMatches = (press, search) =>
  codeMatches(search, press.code, press.bladder?.code)

// A heading for each line, then its presses in rows of `columns`.
export function gridRows(presses, columns) {
  const byLine = new Map(linesOf(presses).map((line) => [line, []]))
  for (const press of presses) byLine.get(press.line).push(press)
  return [...byLine].flatMap(([line, onLine]) => {
    const rows = [{ id: `line ${line}`, line }]
    for (let start = 0; start < onLine.length; start += columns) {
      rows.push({
        id: onLine[start].id,
        presses: onLine.slice(start, start + columns),
      })
    }
    return rows
  })
}

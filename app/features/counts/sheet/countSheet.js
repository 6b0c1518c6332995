import {
  clashes,
  entriesAfter,
  isRunning,
  progressOf,
  totalOf,
  varianceOf,
} from '#rules/counts.js'

// A sheet is what this phone knows of a count:
//   { session, revision, lines, books, lateEntries, readAt, wholeAt }
// `lines` and `books` are maps by product id, `lines` with the newest last.
// `wholeAt` is when all of it was last read, and `readAt` when any of it was.
// It holds every change up to `revision`, and maybe some later ones.
export const emptySheet = {
  revision: 0,
  lines: new Map(),
  books: new Map(),
  lateEntries: [],
}

// Each page is a part of an answer from the server.
export function withPages(before, pages) {
  const sheet = { ...before, lines: new Map(before.lines) }
  const books = []
  for (const { session, lines = [], uncounted = [], ...rest } of pages) {
    for (const line of lines) {
      if (sheet.lines.get(line.productId)?.revision > line.revision) continue
      sheet.lines.delete(line.productId)
      sheet.lines.set(line.productId, line)
      if (line.revision === sheet.revision + 1) sheet.revision++
    }
    for (const product of uncounted) books.push([product.productId, product])
    if (session) {
      sheet.revision = Math.max(sheet.revision, session.revision)
      if (progressOf(session) >= progressOf(sheet.session ?? session))
        sheet.session = session
    }
    Object.assign(sheet, rest)
  }
  if (books.length > 0) sheet.books = new Map([...before.books, ...books])
  return sheet
}

function withUnsent(line, item, userName) {
  const { body, details, problem, record } = item
  const entries = line?.entries ?? []
  if (record && line?.revision >= record.revision) return line
  const staysOut =
    (problem && entries.length > 0) ||
    clashes(entries, body) ||
    // It has arrived, and only the reply was lost.
    entries.some(({ clientId }) => clientId === body.clientId)
  const next = staysOut ? entries : entriesAfter(entries, body, userName)
  const counted = { ...(line ?? details.product), countedQty: totalOf(next) }
  return {
    ...counted,
    ...varianceOf(counted),
    entries: next,
    unsent: line?.unsent?.problem ? line.unsent : item,
  }
}

// The lines as this phone's user sees them, newest first: the server's, with
// the outbox's `items` on top. Such a line carries its item as `unsent`.
export function linesInView(sheet, items, userName) {
  const own = new Map()
  for (const item of isRunning(sheet.session) ? items : []) {
    const { productId } = item.body
    const line = own.get(productId) ?? sheet.lines.get(productId)
    own.delete(productId)
    own.set(productId, withUnsent(line, item, userName))
  }
  return [...sheet.lines.values()]
    .filter(({ productId }) => !own.has(productId))
    .concat([...own.values()])
    .filter((line) => line.entries.length > 0)
    .reverse()
}

// What the books hold and nobody has counted. A line that was taken out is among it again.
export function uncountedOf({ sheet, lines }) {
  const counted = new Set(lines.map(({ productId }) => productId))
  const left = new Map()
  const note = (row, id) => counted.has(id) || left.set(id, row)
  sheet.books.forEach(note)
  sheet.lines.forEach(note)
  return [...left.values()].filter((row) => row.expectedQty !== 0)
}

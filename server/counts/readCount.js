import { sortBy } from 'es-toolkit'
import { isRunning } from '#rules/counts.js'
import { fromThousandths } from '#rules/quantities.js'
import { readInTurns } from '../db/paging.js'
import { bookLevelsAt } from '../stock/books.js'
import { readLateEntries } from './lateEntries.js'
import {
  countedLines,
  currentLines,
  linesChangedSince,
  productColumns,
} from './lines.js'
import { readSession } from './sessions.js'

async function readUncounted(db, session, lines) {
  const counted = new Set(lines.map(({ productId }) => productId))
  const kept = db
    .selectFrom('stockLevels')
    .leftJoin('products', 'products.id', 'productId')
    .select(['productId', 'locationId', 'qty', 'sortKey', ...productColumns])
    .where('locationId', '=', session.locationId)
  const rows = sortBy(await readInTurns(kept, ['productId']), [
    'sortKey',
  ]).filter(({ productId }) => !counted.has(productId))
  const at = Date.parse(session.closedAt)
  const levels = isRunning(session)
    ? rows.map(({ qty }) => qty)
    : await bookLevelsAt(
        db,
        rows.map((row) => ({ ...row, at }))
      )
  return rows
    .map((row, index) => ({
      ...row,
      expectedQty: fromThousandths(levels[index]),
    }))
    .filter(({ expectedQty }) => expectedQty !== 0)
}

const withLines = async (db, session, rows) => ({
  ...session,
  lines: await currentLines(db, session, rows),
  lateEntries: isRunning(session) ? [] : await readLateEntries(db, session),
})

// The session is read first, so that its revision never claims more than the lines show.
export async function readCount(db, sessionId) {
  const session = await readSession(db, sessionId)
  const rows = await countedLines(db, { sessionId })
  return {
    ...(await withLines(db, session, rows)),
    uncounted: await readUncounted(db, session, rows),
  }
}

export async function readChanges(db, sessionId, since) {
  const session = await readSession(db, sessionId)
  const rows = await linesChangedSince(db, { sessionId, since })
  return withLines(db, session, rows)
}

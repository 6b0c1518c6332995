import {
  MAX_COUNT_LINES,
  MAX_LINE_ENTRIES,
  clashes,
  entriesAfter,
  scanTimeAfter,
  totalOf,
} from '#rules/counts.js'
import { refusal } from '#rules/errors.js'
import { MAX_QUANTITY, toThousandths } from '#rules/quantities.js'
import { newId } from '../db/ids.js'
import { prepared } from '../db/prepared.js'
import {
  againstBooks,
  lineColumns,
  lineKey,
  lineOfProduct,
  toLine,
} from './lines.js'

const saveLine = prepared((db, slot) => {
  const values = Object.fromEntries(
    lineColumns.map((name) => [name, slot(name)])
  )
  return db
    .insertInto('countLines')
    .values(values)
    .onConflict((clash) => clash.columns(lineKey).doUpdateSet(values))
})

const saveTallies = prepared((db, slot) =>
  db
    .updateTable('countSessions')
    .set({ revision: slot('revision'), lineCount: slot('lineCount') })
    .where('id', '=', slot('sessionId'))
)

// Carries what its author needs to choose between adding and replacing.
const alreadyCounted = ({ productName, unit, revision }, entries) =>
  refusal('already_counted', {
    field: 'mode',
    params: { productName },
    line: {
      productName,
      unit,
      revision,
      entries,
      countedQty: totalOf(entries),
    },
  })

function refusePastLimits(entries, lineCount) {
  if (totalOf(entries) > MAX_QUANTITY)
    throw refusal('quantity_too_large', { field: 'countedQty' })
  if (entries.length > MAX_LINE_ENTRIES)
    throw refusal('line_full', { params: { limit: MAX_LINE_ENTRIES } })
  if (lineCount > MAX_COUNT_LINES)
    throw refusal('count_full', { params: { limit: MAX_COUNT_LINES } })
}

// Applies an entry to its line. It reads and writes no other line.
export async function changeLine(trx, user, { session, product, input, now }) {
  const key = { sessionId: session.id, productId: input.productId }
  const [before] = await lineOfProduct(trx, key)
  const earlier = before ? JSON.parse(before.entries) : []
  if (clashes(earlier, input)) throw alreadyCounted(before, earlier)

  const entries = entriesAfter(earlier, input, user.displayName)
  const lineCount =
    session.lineCount + Math.sign(entries.length) - Math.sign(earlier.length)
  refusePastLimits(entries, lineCount)

  const lineTime = earlier.length > 0 ? before.scannedAt : null
  const [row] = await againstBooks(trx, session, [
    {
      ...product,
      ...key,
      id: before?.id ?? newId(),
      clientId: input.clientId,
      entries: JSON.stringify(entries),
      removed: Number(entries.length === 0),
      countedQty: toThousandths(totalOf(entries)),
      scannedBy: user.id,
      scannedAt: scanTimeAfter(lineTime, input, now),
      revision: session.revision + 1,
    },
  ])
  await saveLine(trx, row)
  await saveTallies(trx, { ...row, lineCount })
  return toLine(row)
}

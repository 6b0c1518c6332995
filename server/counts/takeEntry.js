import { isRunning } from '#rules/counts.js'
import { refusal } from '#rules/errors.js'
import { toThousandths } from '#rules/quantities.js'
import { cappedAt } from '#rules/time.js'
import { newId } from '../db/ids.js'
import { prepared, preparedInsert } from '../db/prepared.js'
import { changeLine } from './changeLine.js'
import { readLateEntries } from './lateEntries.js'
import { currentLines, lineOfProduct, productColumns } from './lines.js'
import { readSession } from './sessions.js'

const earlierEntry = prepared((db, slot) =>
  db
    .selectFrom('countEntries')
    .selectAll()
    .where('clientId', '=', slot('clientId'))
    .where('scannedBy', '=', slot('scannedBy'))
)

const productById = prepared((db, slot) =>
  db
    .selectFrom('products')
    .select(productColumns)
    .where('id', '=', slot('productId'))
)

const insertEntry = preparedInsert('countEntries', [
  'id',
  'clientId',
  'scannedBy',
  'sessionId',
  'productId',
  'mode',
  'countedQty',
  'scannedAt',
  'late',
  'createdAt',
])

// The line that an entry went to, as it now stands.
async function lineOfEntry(trx, session, entry) {
  const [line] = entry.late
    ? await readLateEntries(trx, session, entry)
    : await currentLines(trx, session, await lineOfProduct(trx, entry))
  return { ...line, clientId: entry.clientId }
}

// `input.mode` may also be "remove", which takes the line out.
export async function takeEntry(trx, user, sessionId, input, now = Date.now()) {
  const session = await readSession(trx, sessionId)
  const entry = {
    ...input,
    id: newId(),
    sessionId,
    scannedBy: user.id,
    countedQty: toThousandths(input.countedQty ?? 0),
    scannedAt: cappedAt(now, input.scannedAt),
    late: Number(!isRunning(session)),
    createdAt: now,
  }
  const [earlier] = await earlierEntry(trx, entry)
  if (earlier) {
    const itsSession = await readSession(trx, earlier.sessionId)
    return {
      record: await lineOfEntry(trx, itsSession, earlier),
      isRepeat: true,
    }
  }

  const [product] = await productById(trx, input)
  if (!product) throw refusal('no_such_product', { field: 'productId' })
  if (entry.late && input.mode === 'remove')
    throw refusal(`count_is_${session.status}`)

  await insertEntry(trx, entry)
  trx.signal('counts', [sessionId])
  const record = entry.late
    ? await lineOfEntry(trx, session, entry)
    : await changeLine(trx, user, { session, product, input, now })
  return { record, isRepeat: false }
}

import assert from 'node:assert'
import { noop } from 'es-toolkit'
import { prepared, preparedInsert } from '../db/prepared.js'
import { inShortWrites } from '../db/shortWrites.js'
import { savePart } from './savers.js'

const insertPart = preparedInsert('bulkParts', [
  'writeId',
  'place',
  'storedAt',
  'part',
])

const partsIn = (db, id) => db.selectFrom('bulkParts').where('writeId', '=', id)

const takeNextPart = prepared((db, slot) =>
  db
    .deleteFrom('bulkParts')
    .where('writeId', '=', slot('id'))
    .where(
      'place',
      '=',
      partsIn(db, slot('id')).select('place').orderBy('place').limit(1)
    )
    .returning(['place', 'part'])
)

const noteAdvance = prepared((db, slot) =>
  db
    .updateTable('acceptedWrites')
    .set({ advancedAt: slot('now') })
    .where('id', '=', slot('id'))
)

export function storeParts(db, writeId, parts) {
  const storedAt = Date.now()
  let place = 0
  return inShortWrites(db, async (trx) => {
    const part = JSON.stringify(parts[place])
    await insertPart(trx, { writeId, place, storedAt, part })
    return ++place < parts.length
  })
}

// From this write's commit on, every part will be saved.
export async function acceptParts(trx, id, parts, subject) {
  const stored = await partsIn(trx, id).select('place').execute()
  assert.equal(stored.length, parts.length, 'The parts were given up as lost.')
  await trx
    .insertInto('acceptedWrites')
    .values({ id, subject, advancedAt: Date.now() })
    .execute()
}

export const deleteUnaccepted = (trx) =>
  trx
    .deleteFrom('bulkParts')
    .where('writeId', 'not in', trx.selectFrom('acceptedWrites').select('id'))

// Saves the parts that are left, in order. Any number of servers may do so at once.
export const saveStoredParts = (db, id, onSaved = noop) =>
  inShortWrites(db, async (trx) => {
    const [next] = await takeNextPart(trx, { id })
    if (next) {
      onSaved(next.place, await savePart(trx, JSON.parse(next.part)))
      await noteAdvance(trx, { id, now: Date.now() })
    } else {
      await trx.deleteFrom('acceptedWrites').where('id', '=', id).execute()
    }
    return Boolean(next)
  })

import assert from 'node:assert'
import { preparedInsert } from '../db/prepared.js'
import { inShortWrites } from '../db/shortWrites.js'

const insertPart = preparedInsert('bulkParts', [
  'writeId',
  'place',
  'storedAt',
  'part',
])

export const partsIn = (db, id) =>
  db.selectFrom('bulkParts').where('writeId', '=', id)

export const storePart = (trx, writeId, parts, place) =>
  insertPart(trx, {
    writeId,
    place,
    storedAt: Date.now(),
    part: JSON.stringify(parts[place]),
  })

export function storeParts(db, id, parts) {
  let place = 0
  return inShortWrites(db, async (trx) => {
    await storePart(trx, id, parts, place)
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

// One long transaction would hold up every other save. So the parts are stored first,
// one short write accepts them all, and then they are saved between others' writes.
import { statfs } from 'node:fs/promises'
import { noop, sumBy } from 'es-toolkit'
import { newId } from '../db/ids.js'
import saveStoredParts from './saveStoredParts.js'
import { savePart } from './savers.js'
import { acceptParts, deleteUnaccepted, storeParts } from './storedParts.js'
import { writeTo } from './subjects.js'

const MOST_WEIGHT_AT_ONCE = 1.25
// Several times what one takes, with its indexes and its share of the log.
const AMPLE_BYTES_PER_PART = 2 * 2 ** 20

async function isShortOfRoom({ engine, location }, parts) {
  if (engine !== 'sqlite' || location === ':memory:') return false
  const { bavail, bsize } = await statfs(location)
  return bavail * bsize < parts.length * AMPLE_BYTES_PER_PART
}

export async function saveAtOnce(trx, { parts, accept, onSaved = noop }) {
  await accept?.(trx)
  for (const [place, part] of parts.entries())
    onSaved(place, await savePart(trx, part))
}

async function storeAndAccept(db, id, { parts, accept, subject }) {
  try {
    await storeParts(db, id, parts)
    await writeTo(db, subject, async (trx) => {
      await accept?.(trx)
      await acceptParts(trx, id, parts, subject)
    })
  } catch (error) {
    await db
      .write((trx) => deleteUnaccepted(trx).where('writeId', '=', id).execute())
      .catch(noop)
    throw error
  }
}

// Saves all of `parts` or none. `accept(trx)` comes first, and is the last chance to
// refuse. `onSaved(place, result)` follows each part. For `subject`, see subjects.js.
export async function writeBulk(db, bulk) {
  const isSmall =
    sumBy(bulk.parts, (part) => part.weight) <= MOST_WEIGHT_AT_ONCE
  // A disk that fills up must refuse the whole, and not stop it half way.
  if (isSmall || (await isShortOfRoom(db, bulk.parts)))
    return writeTo(db, bulk.subject, (trx) => saveAtOnce(trx, bulk))

  const id = newId()
  await storeAndAccept(db, id, bulk)
  await saveStoredParts(db, id, bulk.onSaved).catch((error) => {
    throw Object.assign(error, { code: 'SAVING_PAUSED' })
  })
}

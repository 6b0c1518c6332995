import { noop } from 'es-toolkit'
import { prepared } from '../db/prepared.js'
import { inShortWrites } from '../db/shortWrites.js'
import { savePart } from './savers.js'
import { partsIn } from './storedParts.js'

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

// Saves the parts that are left, in order. Any number of servers may do so at once.
export default function saveStoredParts(db, id, onSaved = noop) {
  return inShortWrites(db, async (trx) => {
    const [next] = await takeNextPart(trx, { id })
    if (next) {
      onSaved(next.place, await savePart(trx, JSON.parse(next.part)))
      await noteAdvance(trx, { id, now: Date.now() })
    } else {
      await trx.deleteFrom('acceptedWrites').where('id', '=', id).execute()
    }
    return Boolean(next)
  })
}

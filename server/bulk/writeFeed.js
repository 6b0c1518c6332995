import { sumBy } from 'es-toolkit'
import { FEW_ROWS } from '../tasks/runTask.js'
import { saveAtOnce, writeBulk } from './writeBulk.js'

// `plan(db)` gives the parts for those of `items` that are new. Their saver gives
// the number that another batch has brought meanwhile.
export function writeFeed(db, items, plan) {
  async function planAnd(save, db) {
    const parts = await plan(db)
    let created = sumBy(parts, ({ rows }) => rows.length)
    await save(db, {
      parts,
      onSaved: (_place, repeats) => (created -= repeats),
    })
    return { created, repeated: items.length - created }
  }
  return items.length > FEW_ROWS
    ? planAnd(writeBulk, db)
    : db.write((trx) => planAnd(saveAtOnce, trx))
}

import { recordCures } from './recordCures.js'

export default function feedCures(db, items) {
  return db.write((trx) => recordCures(trx, items))
}

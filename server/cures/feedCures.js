import { writeFeed } from '../bulk/writeFeed.js'
import { cureParts } from './recordCures.js'

export default function feedCures(db, items) {
  return writeFeed(db, items, (db) => cureParts(db, items))
}

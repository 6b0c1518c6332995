import { writeFeed } from '../bulk/writeFeed.js'
import { checkedEntries, entryParts } from './recordCures.js'

export default async function feedCures(db, items) {
  return writeFeed(db, items, entryParts(await checkedEntries(db, items)))
}

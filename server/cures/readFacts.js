import { groupBy } from 'es-toolkit'
import { stintsByPress } from '../bladders/stints.js'
import { spansByPress } from './sheetSpans.js'

async function entriesByPress(db, pressIds, { from, to }) {
  const entries = await db
    .selectFrom('cureLedger')
    .select(['pressId', 'at', 'count', 'defects'])
    .where('pressId', 'in', pressIds)
    .where('at', '>=', from)
    .where('at', '<', to)
    .where('kind', '=', 'entry')
    .execute()
  return groupBy(entries, ({ pressId }) => pressId)
}

// Reads what is known of some presses in a range of time, and gives a function
// from a press's id to its `{ stints, entries, spans }`. `pressIds` is a list or a query.
export async function readFacts(db, pressIds, range) {
  const stints = await stintsByPress(db, pressIds, range)
  const entries = await entriesByPress(db, pressIds, range)
  const spans = await spansByPress(db, pressIds, range)
  return (id) => ({
    stints: stints[id] ?? [],
    entries: entries[id] ?? [],
    spans: spans[id] ?? [],
  })
}

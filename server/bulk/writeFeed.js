import { sumBy } from 'es-toolkit'
import { writeBulk } from './writeBulk.js'

// For savers that give their number of repeats. Any of `items` that is in no part is one too.
export async function writeFeed(db, items, parts) {
  let created = sumBy(parts, ({ rows }) => rows.length)
  await writeBulk(db, {
    parts,
    onSaved: (_place, repeats) => (created -= repeats),
  })
  return { created, repeated: items.length - created }
}

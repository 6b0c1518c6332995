import { sql } from 'kysely'
import { ftsQueryOf, gramsOf } from './grams.js'

const short = gramsOf({ lengths: [3, 2, 1], step: 1, most: 24 })
const long = gramsOf({ lengths: [5, 3, 2, 1], step: 1, most: 24 })
// Products have an index of their own for rare words.
const gramsFor = (list) => (list.table === 'products' ? short : long)

const holdsAll = {
  sqlite: (tokens) => sql`"sectionSearch" match ${ftsQueryOf(tokens)}`,
  postgres: (tokens) => sql`grams_in(text) @> ${tokens}`,
}

export const selectProposedSections = (db, list, words) =>
  db
    .selectFrom('sectionSearch')
    .select('rowid')
    .where(holdsAll[db.engine]([list.name, ...gramsFor(list).toFind(words)]))

export const indexSection = (trx, list, rowid, searchText) =>
  trx
    .insertInto('sectionSearch')
    .values({
      rowid,
      text: `${list.name} ${gramsFor(list).toStore(searchText)}`,
    })
    .execute()

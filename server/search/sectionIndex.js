import { sql } from 'kysely'
import { ftsQueryOf, gramsOf } from './grams.js'

const grams = gramsOf({ lengths: [3, 2, 1], step: 1, most: 24 })

const holdsAll = {
  sqlite: (tokens) => sql`"sectionSearch" match ${ftsQueryOf(tokens)}`,
  postgres: (tokens) => sql`grams_in(text) @> ${tokens}`,
}

export const selectProposedSections = (db, list, words) =>
  db
    .selectFrom('sectionSearch')
    .select('rowid')
    .where(holdsAll[db.engine]([list.name, ...grams.toFind(words)]))

export const indexSection = (trx, list, rowid, searchText) =>
  trx
    .insertInto('sectionSearch')
    .values({ rowid, text: `${list.name} ${grams.toStore(searchText)}` })
    .execute()

// The index only proposes products, and may propose too many: rules/ decides.
import { sql } from 'kysely'
import { holdsWords, isLike } from '../db/filters.js'
import { insertRows } from '../db/insertRows.js'
import { ftsQueryOf, gramsOf } from '../search/grams.js'

// Trigrams alone cannot find one or two letters, and so many products share each
// one that a rare word or a code would cost more with every product added.
const grams = gramsOf({ lengths: [5, 3, 2, 1], step: 3, most: 12 })

export const sqliteQueryOf = (words) => ftsQueryOf(grams.toFind(words))

const sqlite = {
  entryOf: (searchText) => ({ text: grams.toStore(searchText) }),
  proposes: (_db, words) => sql`"productSearch" match ${sqliteQueryOf(words)}`,
  isAmong: (seqs) => sql`seq in ${seqs}`,
}

// It is rare, whereas the rest of a code is shared by many.
export const longNumberIn = (word) => word.match(/\d{5,}/)?.[0]

const postgres = {
  entryOf: (searchText) => ({ searchText }),
  proposes(db, words) {
    const byTrigrams = words
      .filter((word) => word.length >= 3)
      .map((word) => isLike('searchText', longNumberIn(word) ?? word))
    return sql.join([...byTrigrams, holdsWords(db, words)], sql` and `)
  },
  // With "in", the planner may read all products to join them.
  isAmong: (seqs) => sql`seq = any(array${seqs})`,
}

const indexOf = ({ engine }) => ({ sqlite, postgres })[engine]

// The `seq` of each product that may hold all `words`.
export const selectProposed = (db, words) =>
  db
    .selectFrom('productSearch')
    .select('rowid')
    .where(indexOf(db).proposes(db, words))
    .unionAll(db.selectFrom('unindexedProducts').select('seq'))

export const isProposed = (db, words) =>
  indexOf(db).isAmong(selectProposed(db, words))

export async function addToIndex(trx, products) {
  const seqs = products.map(({ seq }) => seq)
  await trx.deleteFrom('productSearch').where('rowid', 'in', seqs).execute()
  const entries = products.map(({ seq, searchText }) => ({
    rowid: seq,
    ...indexOf(trx).entryOf(searchText),
  }))
  await insertRows(trx, 'productSearch', entries)
}

import { partition, range, sortBy, uniq, zipObject } from 'es-toolkit'
import { sql } from 'kysely'
import { gramsToFind } from './searchGrams.js'

// The index only proposes products, and may propose too many: rules/ decides.

const MAX_GRAMS = 12

const sqlite = {
  order: 'productSearch.rowid',
  select: (db, slot) =>
    db
      .selectFrom('productSearch')
      .crossJoin('products')
      .whereRef('products.seq', '=', 'productSearch.rowid')
      .where('productSearch', 'match', slot('grams')),
  proposes: (eb, { grams }) =>
    eb(
      'seq',
      'in',
      eb
        .selectFrom('productSearch')
        .select('rowid')
        .where('productSearch', 'match', grams)
    ),
  values(words) {
    const grams = uniq(words.flatMap(gramsToFind)).slice(0, MAX_GRAMS)
    return { grams: grams.map((gram) => `"${gram}"`).join(' ') }
  },
}

const LIKE_SLOTS = range(3).map((index) => `like${index}`)

export const hasTrigrams = (word) => word.length >= 3

// A short word is kept from the index, which would be read whole for it.
function holdsWords(valueOf) {
  const ifGiven = (name, test) =>
    sql`(cast(${valueOf(name)} as text) is null or ${test(valueOf(name))})`
  const tests = [
    ...LIKE_SLOTS.map((name) =>
      ifGiven(name, (pattern) => sql`"searchText" like ${pattern}`)
    ),
    ifGiven('shortWord', (word) => sql`strpos("searchText", ${word}) > 0`),
  ]
  return sql`(${sql.join(tests, sql` and `)})`
}

const postgres = {
  order: 'seq',
  select: (db, slot) => db.selectFrom('products').where(holdsWords(slot)),
  proposes: (_eb, values) => holdsWords((name) => values[name] ?? null),
  values(words) {
    const longestFirst = sortBy(words, [(word) => -word.length])
    const [long, [shortWord]] = partition(longestFirst, hasTrigrams)
    const patterns = long.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
    return { shortWord, ...zipObject(LIKE_SLOTS, patterns) }
  },
}

export const searchIndexOf = ({ engine }) => ({ sqlite, postgres })[engine]

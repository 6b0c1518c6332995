import { range, sortBy, uniq } from 'es-toolkit'
import { gramsToFind } from './searchGrams.js'

// The index only proposes products, and may propose too many: rules/ decides.

const LIKE_SLOTS = range(3).map((index) => `like${index}`)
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

const postgres = {
  order: 'seq',
  select: (db, slot) =>
    LIKE_SLOTS.reduce(
      (query, name) => query.where('searchText', 'like', slot(name)),
      db.selectFrom('products')
    ),
  proposes: (eb, values) =>
    eb.and(LIKE_SLOTS.map((name) => eb('searchText', 'like', values[name]))),
  values(words) {
    const longestFirst = sortBy(words, [(word) => -word.length])
    const containing = (word = '') => `%${word.replace(/[\\%_]/g, '\\$&')}%`
    return Object.fromEntries(
      LIKE_SLOTS.map((name, index) => [name, containing(longestFirst[index])])
    )
  },
}

export const searchIndexOf = ({ engine }) => ({ sqlite, postgres })[engine]

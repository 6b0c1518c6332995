import { range, sortBy, uniq } from 'es-toolkit'
import { overRows } from '../db/given.js'

// The index only proposes products, and may propose too many: rules/ decides.

const LIKE_SLOTS = range(3).map((index) => `like${index}`)

// SQLite's index holds every piece of these lengths of every word. Trigrams alone
// cannot find one or two letters, and so many products share each one that a rare
// word or a code would cost more with every product added.
const GRAM_LENGTHS = [5, 3, 2, 1]
const MAX_GRAMS = 12

// Keeps FTS5 from splitting at punctuation, and makes each letter one code unit.
const asToken = (word) =>
  word.replace(/[^A-Za-z\d]/gu, (sign) =>
    String.fromCharCode(0x80 + (sign.codePointAt(0) % 0xd000))
  )

function gramsToStore(searchText) {
  const grams = new Set()
  for (const token of searchText.split(' ').map(asToken)) {
    for (const length of GRAM_LENGTHS) {
      for (let at = 0; at + length <= token.length; at++) {
        grams.add(token.slice(at, at + length))
      }
    }
  }
  return [...grams].join(' ')
}

// The longest pieces that cover the word, from its end, where codes differ most.
function gramsToFind(word) {
  const token = asToken(word)
  const length = GRAM_LENGTHS.find((each) => each <= token.length)
  return [...range(token.length - length, 0, -3), 0].map((at) =>
    token.slice(at, at + length)
  )
}

const sqlite = {
  add: (trx, products) =>
    overRows(
      trx,
      { seq: 'bigint', text: 'text' },
      sortBy(products, ['seq']).map(({ seq, searchText }) => ({
        seq,
        text: gramsToStore(searchText),
      })),
      (given) =>
        trx
          .replaceInto('productSearch')
          .columns(['rowid', 'text'])
          .expression(trx.selectFrom(given).selectAll())
    ),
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
  async add() {},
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

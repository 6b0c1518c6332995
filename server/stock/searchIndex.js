import { range, sortBy } from 'es-toolkit'
import { overRows } from './given.js'

// The index only proposes products, and may propose too many: rules/ decides.

const MAX_TRIGRAMS = 16
const LIKE_SLOTS = range(3).map((index) => `like${index}`)

// A trigram index cannot find one or two letters. So SQLite's also holds the text
// with a filler around each letter, where "a" is the trigram ·a· and "ab" is a·b.
const FILLER = '\x01'
const spacedOut = (text) => ['', ...text, ''].join(FILLER)

function trigramsOf(word) {
  const letters = [...word]
  if (letters.length === 1) return [spacedOut(word)]
  if (letters.length === 2) return [letters.join(FILLER)]
  return range(letters.length - 2).map((at) =>
    letters.slice(at, at + 3).join('')
  )
}

const sqlite = {
  add: (trx, products) =>
    overRows(
      trx,
      { seq: 'bigint', text: 'text' },
      sortBy(products, ['seq']).map(({ seq, searchText }) => ({
        seq,
        text: searchText + spacedOut(searchText),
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
      .where('productSearch', 'match', slot('trigrams')),
  values(words) {
    const all = [...new Set(words.flatMap(trigramsOf))]
    const step = Math.ceil(all.length / MAX_TRIGRAMS)
    const trigrams = all
      .filter((_trigram, index) => index % step === 0)
      .map((trigram) => `"${trigram.replaceAll('"', '""')}"`)
    return { trigrams: trigrams.join(' ') }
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
  values(words) {
    const longestFirst = sortBy(words, [(word) => -word.length])
    const containing = (word = '') => `%${word.replace(/[\\%_]/g, '\\$&')}%`
    return Object.fromEntries(
      LIKE_SLOTS.map((name, index) => [name, containing(longestFirst[index])])
    )
  },
}

export const searchIndexOf = ({ engine }) => ({ sqlite, postgres })[engine]

import { emptyBook, enter, isCheckpoint, levelAt } from '#rules/stock.js'
import { fromGiven, overRows } from '../db/given.js'

export const placeTypes = { productId: 'text', locationId: 'text' }
const placeKey = ({ productId, locationId }) => productId + locationId

export const atGivenPlaces = (db, given, table) =>
  fromGiven(db, given, table)
    .whereRef(`${table}.productId`, '=', 'given.productId')
    .whereRef(`${table}.locationId`, '=', 'given.locationId')
    .select([`${table}.productId`, `${table}.locationId`])

// The entries that a book needs are those dated from this time on.
function neededFrom({ isKept, askedAbout, checkpointAt }) {
  return !isKept || askedAbout < checkpointAt ? 0 : askedAbout
}

// Reads the books (see rules/stock.js) that `entries` belong in, each with no
// more of its ledger than they need. `isKept` tells whether it has a level now.
export async function openBooks(db, entries) {
  const byPlace = new Map()
  const bookOf = (entry) => byPlace.get(placeKey(entry))
  for (const entry of entries) {
    const { productId, locationId } = entry
    const book = bookOf(entry) ?? {
      productId,
      locationId,
      isKept: false,
      askedAbout: Infinity,
      ...emptyBook(),
    }
    if (isCheckpoint(entry)) {
      book.askedAbout = Math.min(book.askedAbout, entry.at)
    }
    byPlace.set(placeKey(entry), book)
  }
  const books = [...byPlace.values()]

  const levels = await overRows(db, placeTypes, books, (given) =>
    atGivenPlaces(db, given, 'stockLevels').select([
      'qty',
      'checkpointAt',
      'updatedAt',
    ])
  )
  for (const level of levels) {
    Object.assign(bookOf(level), level, { isKept: true })
  }

  for (const book of books) book.since = neededFrom(book)
  const history = await overRows(
    db,
    { ...placeTypes, since: 'bigint' },
    books.filter(({ since }) => since !== Infinity),
    (given) =>
      atGivenPlaces(db, given, 'stockMovements')
        .whereRef('at', '>=', 'given.since')
        .select(['kind', 'change', 'qty', 'at'])
        .orderBy('seq')
  )
  for (const entry of history) {
    const book = bookOf(entry)
    if (book.isKept) book.entries.push(entry)
    else enter(book, entry)
  }
  return { books, bookOf }
}

// The book level, in thousandths, for each `{ productId, locationId, at }`.
export async function bookLevelsAt(db, questions) {
  const { bookOf } = await openBooks(db, questions)
  return questions.map((question) => levelAt(bookOf(question), question.at))
}

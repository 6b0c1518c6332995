import { zipObject } from 'es-toolkit'
import { holdsWords, withoutIndex } from '../db/filters.js'
import {
  beyondCursor,
  decodeCursor,
  rowsAfter,
  selectAfter,
} from '../db/paging.js'
import { SHORT_PATIENCE, findBySections } from '../search/findBySections.js'
import { lists } from '../search/lists.js'
import { FEW_ROWS_TO_READ, runTask } from '../tasks/runTask.js'
import { searchedColumns, selectScope } from './scopes.js'
import { isProposed, longNumberIn, selectProposed } from './searchIndex.js'

const ROWS_AT_A_GLANCE = 300

// Enough for a word that is common all along the list.
async function atAGlance(db, { scope, words, page }) {
  const nearest = selectAfter(selectScope(db, scope), {
    ...page,
    limit: ROWS_AT_A_GLANCE,
  })
  const matches = db
    .selectFrom(nearest.as('products'))
    .select(searchedColumns)
    .where(holdsWords(db, words))
  const rows = await rowsAfter(matches, { ...page, after: null })
  return rows.length > page.limit ? rows : null
}

// The planner is to start from the `candidates`, and not from the cursor.
const rowsAmong = (db, { scope, words, page }, candidates) =>
  rowsAfter(
    selectScope(db, scope)
      .where(candidates)
      .where(holdsWords(db, words))
      .$if(Boolean(page.after), (all) =>
        all.where(withoutIndex(beyondCursor(page)))
      ),
    { ...page, after: null }
  )

const placeOf = (list, { after, by }) =>
  list.placeOf(zipObject(by, decodeCursor(after, by.length)))

const rowsWith = async (db, request, seqs) =>
  seqs.length > 0 ? rowsAmong(db, request, (eb) => eb('seq', 'in', seqs)) : []

// Suits a word whose matches gather far along the list, as alike products sort together.
const bySections = (db, request, patience) =>
  request.isIndexed &&
  findBySections(db, lists[request.list], {
    words: request.words,
    from: request.page.after && placeOf(lists[request.list], request.page),
    order: request.page.order,
    wanted: request.page.limit + 1,
    read: (seqs) => rowsWith(db, request, seqs),
    patience,
  })

const byNearSections = (db, request) => bySections(db, request, SHORT_PATIENCE)

async function sortIfFew(db, request) {
  const proposed = await selectProposed(db, request.words)
    .limit(FEW_ROWS_TO_READ + 1)
    .execute()
  const seqs = proposed.map(({ rowid }) => rowid)
  return seqs.length <= FEW_ROWS_TO_READ && rowsWith(db, request, seqs)
}

// Of a narrower scope, the many matches may all lie outside.
const byAllSections = (db, request) =>
  request.scope === 'current' && bySections(db, request)

export default function sortAll(db, request) {
  return rowsAmong(db, request, isProposed(db, request.words))
}

// Likeliest first. Each gives up early on a search that it does not suit.
const waysFor = (words) =>
  words.some(longNumberIn)
    ? [sortIfFew, atAGlance, byAllSections]
    : [atAGlance, byNearSections, sortIfFew, byAllSections]

// The rows of a `page`, and one more, of the products in `scope` that hold all
// `words`, in the order of `list`. `isIndexed` tells that none waits to be indexed.
export async function findInOrder(db, { page, ...search }) {
  const request = { page: { by: lists[search.list].by, ...page }, ...search }
  for (const way of waysFor(search.words)) {
    const rows = await way(db, request)
    if (rows) return rows
  }
  // SQLite sorts on the thread that asks.
  return db.engine === 'sqlite'
    ? runTask(db, import.meta.url, request)
    : sortAll(db, request)
}

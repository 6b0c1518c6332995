// A long list is cut into sections of some hundred rows. Each has a digest of its
// rows' texts, and an index tells which pieces of words it holds. So a search can
// leap to its matches in order. A stale section has changed since its digest was made.
import { sql } from 'kysely'
import { overRows } from '../db/given.js'
import { lists } from './lists.js'

export const MOST_ROWS = 600

export const firstPlace = sql`("firstKey", "firstSeq")`

const placeTypes = { key: 'text', seq: 'bigint' }
// Given a bare column, SQLite would seek by the key alone.
const givenPlace = { key: sql`given.key`, seq: sql`given.seq + 0` }

export const selectStale = (db) =>
  db.selectFrom('sections').where(sql`stale = 1`)

export const selectSections = (db, list, order) =>
  db
    .selectFrom('sections')
    .where('list', '=', list.name)
    .orderBy('firstKey', order)
    .orderBy('firstSeq', order)

export const sectionAt = (db, list, { key, seq }) =>
  selectSections(db, list, 'desc')
    .where(firstPlace, '<=', sql`(${key}, ${seq})`)
    .limit(1)

function selectPlaces(db, { list, firstKey, firstSeq, endKey, endSeq }) {
  const { table, by, between } = lists[list]
  return by
    .reduce((rows, column) => rows.orderBy(column), db.selectFrom(table))
    .select(by)
    .where(
      between({ key: firstKey, seq: firstSeq }, { key: endKey, seq: endSeq })
    )
}

export const isOvergrown = (db, section) =>
  selectPlaces(db, section).limit(1).offset(MOST_ROWS).executeTakeFirst()

// Of an overgrown section, it gives one more than MOST_ROWS.
export const readRows = (db, section) =>
  selectPlaces(db, section)
    .select([`${lists[section.list].id} as rowId`, 'searchText'])
    .limit(MOST_ROWS + 1)
    .execute()

export const digestOf = (rows) => ({
  ids: JSON.stringify(rows.map(({ rowId }) => rowId)),
  searchText: rows
    .map((row) => row.searchText.replaceAll('\n', ' '))
    .join('\n'),
})

export function idsHolding({ ids, searchText }, words) {
  const holdsAll = (text) => words.every((word) => text.includes(word))
  if (!holdsAll(searchText)) return []
  const texts = searchText.split('\n')
  return JSON.parse(ids).filter((_id, at) => holdsAll(texts[at]))
}

// Call it in every write that gives rows of `table` a new text or place, with the
// `rows` as they are and as they were.
export async function outdateSections(trx, table, rows) {
  if (rows.length === 0) return
  trx.signal('backlog')
  for (const list of Object.values(lists)) {
    if (list.table !== table) continue
    const section = sectionAt(trx, list, givenPlace).select('sections.seq')
    await overRows(trx, placeTypes, rows.map(list.placeOf), (given) =>
      trx
        .updateTable('sections')
        .set({ stale: 1 })
        .where('stale', '=', 0)
        .where('seq', 'in', trx.selectFrom(given).select(section.as('at')))
    )
  }
}

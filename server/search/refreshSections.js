import { lists } from './lists.js'
import { indexSection } from './sectionIndex.js'
import {
  MOST_ROWS,
  digestOf,
  isOvergrown,
  readRows,
  selectStale,
} from './sections.js'

const USUAL_ROWS = 400
// A search reads so few as they are, which costs less than a thread to refresh them.
const MOST_LEFT_STALE = 5

const add = (trx, section) =>
  trx.insertInto('sections').values(section).returning('seq').executeTakeFirst()

// Its successors get new numbers, by which a search that is under way notices the change.
async function refresh(trx, { seq: former, ...section }) {
  const list = lists[section.list]
  const rows = await readRows(trx, section)
  if (rows.length > MOST_ROWS) {
    const { key, seq } = list.placeOf(rows.splice(USUAL_ROWS)[0])
    await add(trx, { ...section, firstKey: key, firstSeq: seq })
    Object.assign(section, { endKey: key, endSeq: seq })
  }
  const { seq: rowid } = await add(trx, { ...section, stale: 0 })
  await trx.deleteFrom('sections').where('seq', '=', former).execute()
  for (const table of ['sectionDigests', 'sectionSearch'])
    await trx.deleteFrom(table).where('rowid', '=', former).execute()

  const digest = digestOf(rows)
  await trx
    .insertInto('sectionDigests')
    .values({ rowid, ...digest })
    .execute()
  await indexSection(trx, list, rowid, digest.searchText)
}

const anyStale = (db) => selectStale(db).selectAll().limit(1).executeTakeFirst()

async function refreshOne(db) {
  const next = await anyStale(db)
  // Its rows lie all over the disk. Once read, they do not keep the write waiting.
  if (next) await readRows(db, next)
  await db.write(async (trx) => {
    const section = await anyStale(trx)
    if (section) await refresh(trx, section)
  })
}

async function isDue(db) {
  const stale = await selectStale(db)
    .selectAll()
    .limit(MOST_LEFT_STALE + 1)
    .execute()
  if (stale.length > MOST_LEFT_STALE) return true
  for (const section of stale) if (await isOvergrown(db, section)) return true
  return false
}

export const staleSections = {
  postgresIndex: 'sections_by_text',
  isDue,
  hasWork: anyStale,
  step: refreshOne,
}

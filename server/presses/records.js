import { wearOf } from '#rules/bladders.js'
import { isoTime } from '#rules/time.js'
import { holdingWords, matching } from '../db/filters.js'
import { readPage } from '../db/paging.js'
import { prepared } from '../db/prepared.js'

const byCode = ['presses.sortKey', 'presses.id']

export const pressSorts = {
  code: byCode,
  line: ['line', ...byCode],
  status: ['status', ...byCode],
}

export const selectPresses = (db) =>
  db
    .selectFrom('presses')
    .leftJoin('bladders', 'bladders.id', 'presses.installedBladderId')
    .selectAll('presses')
    .select(['bladders.code as bladderCode', 'size', 'cureCount', 'cureLimit'])

export const toPress = (row) => ({
  ...row,
  retired: Boolean(row.retired),
  statusSince: isoTime(row.statusSince),
  updatedAt: isoTime(row.updatedAt),
  bladder: row.installedBladderId && {
    id: row.installedBladderId,
    code: row.bladderCode,
    size: row.size,
    cureCount: row.cureCount,
    cureLimit: row.cureLimit,
    state: 'installed',
    wear: wearOf(row),
    pressId: row.id,
  },
})

const pressById = prepared((db, slot) =>
  selectPresses(db).where('presses.id', '=', slot('id'))
)

export async function findPress(db, id) {
  const [row] = await pressById(db, { id })
  return row && toPress(row)
}

const pressesInUse = prepared((db) =>
  selectPresses(db).where('retired', '=', 0).orderBy('presses.sortKey')
)

export const readGrid = async (db) => (await pressesInUse(db)).map(toPress)

export function listPresses(db, { q, retired, sort, ...page }) {
  const query = selectPresses(db)
    .$call(holdingWords('presses.searchText', q))
    .$call(matching({ retired }))
  return readPage(query, { ...page, by: pressSorts[sort], toItem: toPress })
}

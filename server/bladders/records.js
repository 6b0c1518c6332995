import { wearOf } from '#rules/bladders.js'
import { naturalKey } from '#rules/text.js'
import { isoTime } from '#rules/time.js'
import { matching } from '../db/filters.js'
import { readPage } from '../db/paging.js'
import { prepared } from '../db/prepared.js'
import { rowsHolding } from '../search/rowsHolding.js'

const byCode = ['bladders.sortKey', 'bladders.id']

export const bladderSorts = {
  code: byCode,
  size: ['size', ...byCode],
  state: ['state', ...byCode],
  cureCount: ['cureCount', ...byCode],
}

const selectBladders = (db, source = 'bladders') =>
  db
    .selectFrom(source)
    .leftJoin('presses', 'presses.installedBladderId', 'bladders.id')
    .selectAll('bladders')
    .select(['presses.id as pressId', 'presses.code as pressCode'])

const toBladder = (row) => ({
  ...row,
  wear: wearOf(row),
  scrappedAt: isoTime(row.scrappedAt),
})

const bladderById = prepared((db, slot) =>
  selectBladders(db).where('bladders.id', '=', slot('id'))
)

export async function findBladder(db, id) {
  const [row] = await bladderById(db, { id })
  return row && toBladder(row)
}

export const onlyInstallable = (query) =>
  query.where('state', '=', 'stock').whereRef('cureCount', '<', 'cureLimit')

const withCode = (comparison, code) => (query) =>
  query.where('bladders.sortKey', comparison, naturalKey(code))

export async function listBladders(
  db,
  { q, state, size, installable, firstCode, lastCode, sort, ...page }
) {
  const query = selectBladders(db, await rowsHolding(db, 'bladders', q))
    .$call(matching({ state, size }))
    .$if(Boolean(installable), onlyInstallable)
    .$if(Boolean(firstCode), withCode('>=', firstCode))
    .$if(Boolean(lastCode), withCode('<=', lastCode))
  return readPage(query, { ...page, by: bladderSorts[sort], toItem: toBladder })
}

import { isoTime } from '#rules/time.js'
import { encodeCursor, readPage } from '../db/paging.js'
import { movementColumns, toMovement } from './records.js'
import { isNews } from './summarise.js'

const selectEntries = (db) =>
  db
    .selectFrom('stockMovements')
    .innerJoin('products', 'products.id', 'productId')
    .innerJoin('locations', 'locations.id', 'locationId')
    .leftJoin('users', 'users.id', 'userId')
    .select(movementColumns)
    .select([
      'productId',
      'products.code as productCode',
      'clientId',
      'refId',
      'users.displayName as userName',
      'stockMovements.createdAt',
    ])

const toItem = (row) => ({
  ...toMovement(row),
  createdAt: isoTime(row.createdAt),
})

export const readHistory = (db, productId, page) =>
  readPage(selectEntries(db).where('productId', '=', productId).where(isNews), {
    ...page,
    by: ['at', 'stockMovements.seq'],
    order: 'desc',
    toItem,
  })

// `next` is null on the last page, but `cursor` always says where to resume.
export async function readLedger(db, page) {
  const by = ['stockMovements.seq']
  const answer = await readPage(selectEntries(db), { ...page, by, toItem })
  const last = answer.items.at(-1)
  const cursor = (!last && page.after) || encodeCursor([last?.seq ?? 0])
  return { ...answer, cursor }
}

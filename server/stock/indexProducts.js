import { sql } from 'kysely'
import { prepared } from '../db/prepared.js'
import { outdateSections } from '../search/sections.js'
import { mergeIndex } from './mergeIndex.js'
import { addToIndex } from './searchIndex.js'

export const PRODUCTS_PER_STEP = 250

export const indexedColumns = ['searchText', 'sortKey', 'nameKey']

// `which` narrows a query to the products whose text or place is new.
export const queueForIndex = (trx, which = (all) => all) =>
  trx
    .insertInto('unindexedProducts')
    // Without a "where", SQLite reads "on conflict" as part of a join.
    .expression(
      which(
        trx
          .selectFrom('products')
          .select('seq')
          .where(sql`true`)
      )
    )
    .onConflict((clash) => clash.doNothing())

const readQueue = prepared((db, slot) =>
  db
    .selectFrom('unindexedProducts')
    .select('seq')
    .orderBy('seq')
    .limit(slot('limit'))
)

export const hasUnindexed = async (db) =>
  (await readQueue(db, { limit: 1 })).length > 0

async function indexSome(trx) {
  const queued = await readQueue(trx, { limit: PRODUCTS_PER_STEP })
  if (queued.length === 0) return
  const seqs = queued.map(({ seq }) => seq)
  const products = await trx
    .selectFrom('products')
    .select(['seq', ...indexedColumns])
    .where('seq', 'in', seqs)
    .orderBy('seq')
    .execute()
  await addToIndex(trx, products)
  await trx.deleteFrom('unindexedProducts').where('seq', 'in', seqs).execute()
  await outdateSections(trx, 'products', products)
}

export const unindexedProducts = {
  postgresIndex: 'products_by_text',
  isDue: hasUnindexed,
  hasWork: hasUnindexed,
  async step(db) {
    await db.write(indexSome)
    await mergeIndex(db)
  },
}

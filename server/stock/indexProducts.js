import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'kysely'
import { fromGiven, givenTables } from '../db/given.js'
import { gramsToStore } from './searchGrams.js'

const USUAL_AUTOMERGE = 4
const PAGES_PER_MERGE = 2000
const PAUSE_FOR_OTHERS_MS = 10

const command = (trx, name, value) =>
  trx
    .insertInto('productSearch')
    .values({ productSearch: name, rank: sql.lit(value) })
    .execute()

// By FTS5's manual, a merge that had work to do changes two rows or more.
async function mergeSome(trx) {
  const changes = trx.selectNoFrom(sql`total_changes()`.as('count'))
  const before = await changes.executeTakeFirst()
  await command(trx, 'merge', PAGES_PER_MERGE)
  return (await changes.executeTakeFirst()).count - before.count >= 2
}

const sqlite = {
  entriesOf: (db, products) =>
    givenTables(
      db,
      { id: 'text', grams: 'text' },
      products.map(({ id, searchText }) => ({
        id,
        grams: gramsToStore(searchText),
      }))
    ),
  async add(trx, entries) {
    for (const given of entries) {
      const rows = fromGiven(trx, given, 'products')
        .whereRef('products.id', '=', 'given.id')
        .select(['seq', 'grams'])
        .orderBy('seq')
      await trx
        .replaceInto('productSearch')
        .columns(['rowid', 'text'])
        .expression(rows)
        .execute()
    }
  },
  async untidily(trx, work) {
    await command(trx, 'automerge', 0)
    await work()
    await command(trx, 'automerge', USUAL_AUTOMERGE)
  },
  async tidy(db) {
    while (await db.write(mergeSome)) await sleep(PAUSE_FOR_OTHERS_MS)
  },
}

const postgres = {
  entriesOf: () => [],
  async add() {},
  async untidily(trx, work) {
    await sql`set local gin_pending_list_limit = '1GB'`.execute(trx)
    await work()
    await sql`set local gin_pending_list_limit = default`.execute(trx)
  },
  tidy: (db) =>
    sql`select gin_clean_pending_list('products_by_text')`.execute(db),
}

// How saved products get into the search index: `add` takes their `entriesOf`.
// Many go in quicker `untidily`. They are then found at once, but slowly until
// `tidy` has run, which holds up no write.
export const indexerOf = ({ engine }) => ({ sqlite, postgres })[engine]

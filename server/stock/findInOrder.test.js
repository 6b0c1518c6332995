import assert from 'node:assert/strict'
import { it } from 'node:test'
import { orderBy, range } from 'es-toolkit'
import { parseSearch, tierOf } from '#rules/productSearch.js'
import { emptyStorage, onEachEngine } from '#test/engines.js'
import fc from '#test/properties.js'
import { awkwardProducts } from '#test/stockCases.js'
import { openDatabase } from '../db/database.js'
import { migrate } from '../db/migrate.js'
import { workOff } from '../search/backlogs.js'
import { unindexedProducts } from './indexProducts.js'
import { listProducts } from './listProducts.js'
import { saveProducts } from './saveProducts.js'

const PAGES = 4

// "Sea meal" has every piece of "seal", and enough of it fills sections in vain.
function nameOf(number) {
  if (number % 401 === 0) return 'Anchor seal 胶囊'
  if (number < 1000) return `Sea meal ${number % 3 ? 'red' : 'blue'}`
  return number < 2100 ? `Shaft seal ${number % 7} red` : 'Tyre 205/55R16'
}

const many = range(2400).map((number) => ({
  code: `${number % 2 ? 'P' : 'Q'}-${number}`,
  name: nameOf(number),
  unit: 'pc',
  minLevel: 0,
  retired: number % 9 < 4,
}))

const texts = [
  ...['seal', 'red', 'e', 'qx', '胶', 'tyre', 'anchor', 'p-1', 'zinc', '%'],
  ...['seal red', 'blue tyre', 'qx seal', '205 55 16', '0036000291452', 'caf'],
]

const anyQuery = fc.record({
  q: fc.constantFrom(...texts),
  sort: fc.constantFrom('code', 'name', undefined),
  order: fc.constantFrom('asc', 'desc'),
  retired: fc.boolean(),
  limit: fc.constantFrom(1, 7, 200),
})

async function readPages(db, query) {
  const codes = []
  let after
  for (let page = 0; page < PAGES && after !== null; page++) {
    const { items, next } = await listProducts(db, { ...query, after })
    codes.push(...items.map(({ code }) => code))
    after = next
  }
  return codes
}

async function assertFindsAll(db) {
  const all = await db.selectFrom('products').selectAll().execute()
  async function check(query) {
    const { q, sort, order, retired, limit } = query
    const search = parseSearch(q)
    const matches = orderBy(
      all.filter((row) => row.retired === +retired && tierOf(row, search)),
      [sort === 'name' ? 'nameKey' : 'sortKey', 'seq'],
      [order, order]
    ).map(({ code }) => code)
    const expected = matches.slice(0, limit * PAGES)
    const found = await readPages(db, query)
    if (sort) return assert.deepEqual(found, expected)
    assert.equal(found.length, expected.length)
    assert.equal(
      matches.filter((code) => found.includes(code)).length,
      found.length
    )
  }
  await fc.assert(fc.asyncProperty(anyQuery, check), { numRuns: 50 })
}

onEachEngine('a search among thousands of products', (engine) => {
  it('finds what reading every one would, at each stage of indexing', async (t) => {
    // With no server, nothing is indexed until the test says so.
    const { database, remove } = await emptyStorage(engine)
    const db = await openDatabase(database)
    t.after(() => db.close().then(remove))
    await migrate(db)
    const products = [...many, ...awkwardProducts]
    const ids = await db.write((trx) => saveProducts(trx, products))
    await workOff(db)
    await assertFindsAll(db)

    const changed = range(0, 2400, 97).map((number) => ({
      ...products[number],
      id: ids[number],
      code: `P-${number}-${number}`,
      name: number % 2 ? 'Sea meal, zinc seal' : 'Zinc tyre qx seal',
    }))
    await db.write((trx) => saveProducts(trx, changed))
    await assertFindsAll(db)
    await workOff(db, [unindexedProducts])
    await assertFindsAll(db)
    await workOff(db)
    await assertFindsAll(db)
  })
})

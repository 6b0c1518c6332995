import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range } from 'es-toolkit'
import { unpackProducts } from '#rules/catalogue.js'
import { DAY } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { openPlant } from '#test/plant.js'
import {
  awkwardProducts,
  rankingCases,
  scanCases,
  searchCases,
} from '#test/stockCases.js'
import { encodeCursor } from '../db/paging.js'
import { barcodeClashes, saveProducts } from './saveProducts.js'

const codesOf = ({ items }) => items.map(({ code }) => code)

onEachEngine('products', (engine) => {
  async function setUp(t, products = awkwardProducts) {
    const plant = await openPlant(t, engine)
    const ids = await plant.db.write((trx) => saveProducts(trx, products))
    const list = (query) =>
      plant.admin.ok.get(`/products?${new URLSearchParams(query)}`)
    return {
      ...plant,
      list,
      saved: Object.fromEntries(
        products.map((product, at) => [
          product.code,
          { ...product, id: ids[at] },
        ])
      ),
      search: async (q, query) => codesOf(await list({ q, ...query })),
      scan: (code) =>
        plant.admin.get(`/products/by-barcode/${encodeURIComponent(code)}`),
    }
  }

  it('finds what people type, best match first', async (t) => {
    const { search } = await setUp(t)
    for (const [q, codes] of searchCases)
      assert.deepEqual((await search(q)).sort(), codes, q)
    for (const [q, codes] of rankingCases)
      assert.deepEqual(await search(q), codes, q)
    assert.deepEqual(await search('2055516', { sort: 'code', order: 'desc' }), [
      'TY-2',
      'TY-1',
    ])
    assert.deepEqual(await search('long text '.repeat(500)), [])
  })

  it('finds a product by any form of its barcode, or else by its code', async (t) => {
    const { scan } = await setUp(t)
    for (const [scanned, code] of scanCases) {
      const answer = await scan(scanned)
      if (code) assert.equal(answer.body.code, code, scanned)
      else assertRefused(answer, 404, 'product_not_found')
    }
  })

  it('puts a code first in a search, and a barcode first in a scan', async (t) => {
    const { admin, search, scan, list } = await setUp(t)
    const q = '96385074'
    await admin.ok.post('/products', { code: q, name: 'Hose', unit: 'm' })
    const first = await list({ q, limit: 1 })
    assert.deepEqual(codesOf(first), [q])
    assert.deepEqual(await search(q, { after: first.next }), ['BL-1'])
    assert.equal((await scan(q)).body.code, 'BL-1')
  })

  it('pages through every match once, past products that only look like one', async (t) => {
    const names = [
      'Piston seal',
      'Seal kit',
      'Sea meal',
      'Sea meal',
      'Sea meal',
    ]
    const products = range(200).map((n) => ({
      code: n < 195 ? `X-${n}` : `SEAL-${n}`,
      name: names[n % names.length],
      unit: 'pcs',
      minLevel: 0,
    }))
    const { list, admin } = await setUp(t, products)
    const seen = []
    for (let after = ''; after !== null;) {
      const page = await list({ q: 'seal', limit: 7, after })
      seen.push(...page.items)
      after = page.next
    }
    assert.equal(new Set(seen.map(({ id }) => id)).size, seen.length)
    assert.deepEqual(
      seen.map(({ code, name }) => (code.startsWith('SEAL') ? 'code' : name)),
      [
        ...Array(5).fill('code'),
        ...Array(39).fill('Seal kit'),
        ...Array(39).fill('Piston seal'),
      ]
    )
    assertRefused(
      await admin.get('/products?q=seal&after=x'),
      422,
      'bad_cursor'
    )
  })

  it('refuses a taken code or barcode, and a fourth decimal', async (t) => {
    const { admin, addUser } = await setUp(t)
    const hose = { code: 'N-1', name: 'Hose', unit: 'm' }
    const add = (fields) => admin.post('/products', { ...hose, ...fields })
    const taken = await add({ barcode: '0036000291452' })
    assertRefused(taken, 422, 'barcode_taken', 'barcode')
    assert.match(taken.body.error.message, /V-1, Válvula de vapor/)
    assertRefused(await add({ code: ' v-1 ' }), 422, 'code_taken', 'code')
    assertRefused(await add({ minLevel: 1.0001 }), 422, 'invalid', 'minLevel')
    const manager = await addUser('manager')
    assertRefused(await manager.post('/products', hose), 403, 'forbidden')
  })

  it('gives a phone what changed since its cursor, and starts anew for one that it never gave', async (t) => {
    const { admin, saved } = await setUp(t)
    const read = (after = '') => admin.ok.get(`/catalogue?after=${after}`)
    const location = await admin.ok.post('/locations', {
      code: 'A',
      name: 'Rack',
    })
    await admin.ok.post(`/products/${saved['V-1'].id}/adjustments`, {
      locationId: location.id,
      qty: 1.5,
      reason: 'Found',
    })
    const { cursor } = await read()
    await admin.ok.patch(`/locations/${location.id}`, { name: 'Shelf' })
    const changes = await read(cursor)
    assert.deepEqual(
      unpackProducts(changes.packed).map(({ code, onHand, stock }) => [
        code,
        onHand,
        stock[0].locationName,
      ]),
      [['V-1', 1.5, 'Shelf']]
    )
    assert.deepEqual((await read(changes.cursor)).packed.rows, [])

    const { restarted, packed } = await read(
      encodeCursor([Date.now() + DAY, 1, 1, 1, 1, 1])
    )
    assert.deepEqual(
      [restarted, packed.rows.length],
      [true, awkwardProducts.length]
    )
  })

  it('lets two products swap barcodes in one save', async (t) => {
    const { db, saved, scan } = await setUp(t)
    const swapped = [
      { ...saved['V-1'], barcode: saved['BL-1'].barcode },
      { ...saved['BL-1'], barcode: saved['V-1'].barcode },
    ]
    assert.deepEqual(await barcodeClashes(db, swapped), [])
    await db.write((trx) => saveProducts(trx, swapped))
    assert.equal((await scan('036000291452')).body.code, 'BL-1')
  })

  it('searches a renamed product by its new name, and a retired one only on request', async (t) => {
    const { admin, saved, search, scan } = await setUp(t)
    const change = (changes) =>
      admin.ok.patch(`/products/${saved['V-1'].id}`, changes)
    await change({ name: 'Steam trap' })
    assert.deepEqual(
      [await search('vapor'), await search('trap')],
      [[], ['V-1']]
    )
    await change({ retired: true })
    assert.deepEqual(await search('trap'), [])
    for (const sort of ['', 'name']) {
      assert.deepEqual(await search('trap', { retired: true, sort }), ['V-1'])
      assert.deepEqual(await search('vapor', { retired: true, sort }), [])
    }
    assert.equal((await scan('036000291452')).body.retired, true)
  })
})

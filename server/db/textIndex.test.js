import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range } from 'es-toolkit'
import { matchesSearch } from '#rules/text.js'
import { onEachEngine } from '#test/engines.js'
import { openPlant } from '#test/plant.js'
import fc from '#test/properties.js'
import { insertBladders } from '../bladders/saveBladder.js'

const oddCodes = ['Đà-"17"', '50%_OFF!', 'NEAR(a*b)', '胶囊-😀😀😀', 'OLD-1']
const words = [...oddCodes, 'pcr-15', 'B-123', 'NEW-1', 'AND', 'text:']

const anyPiece = fc
  .tuple(fc.constantFrom(...words), fc.nat(2), fc.integer({ min: 1, max: 9 }))
  .map(([word, from, length]) => [...word].slice(from, from + length).join(''))

onEachEngine('a search through a text index', (engine) => {
  it('finds what reading every row would, be it rare, common or renamed', async (t) => {
    const { db, admin } = await openPlant(t, engine)
    const codes = [...range(510).map((number) => `B-${number}`), ...oddCodes]
    const inputs = codes.map((code) => ({ code, size: 'PCR-15', cureLimit: 9 }))
    const ids = await db.write((trx) => insertBladders(trx, admin, inputs))
    await admin.ok.patch(`/bladders/${ids.at(-1)}`, { code: 'NEW-1' })
    const all = await db
      .selectFrom('bladders')
      .select(['code', 'size'])
      .orderBy('sortKey')
      .execute()
    const codesOf = (bladders) => bladders.slice(0, 50).map(({ code }) => code)

    async function check(pieces) {
      const q = pieces.join(' ')
      const page = await admin.ok.get(`/bladders?q=${encodeURIComponent(q)}`)
      assert.deepEqual(
        codesOf(page.items),
        codesOf(all.filter(({ code, size }) => matchesSearch(q, code, size)))
      )
    }
    const anySearch = fc.array(anyPiece, { minLength: 1, maxLength: 2 })
    await fc.assert(fc.asyncProperty(anySearch, check), {
      examples: words.map((word) => [[word]]),
      numRuns: 80,
    })
  })
})

import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range } from 'es-toolkit'
import { matchesSearch } from '#rules/text.js'
import { onEachEngine } from '#test/engines.js'
import { openPlant } from '#test/plant.js'
import fc from '#test/properties.js'
import { recordChanges } from '../audit/recordChange.js'
import { insertBladders } from '../bladders/saveBladder.js'
import { workOff } from './backlogs.js'

const oddCodes = ['Đà-"17"', '50%_OFF!', 'NEAR(a*b)', '胶囊-😀😀😀', 'OLD-1']
const words = [...oddCodes, 'pcr-15', 'B-123', 'NEW-1', 'AND', 'text:']

const anyPiece = fc
  .tuple(fc.constantFrom(...words), fc.nat(2), fc.integer({ min: 1, max: 9 }))
  .map(([word, from, length]) => [...word].slice(from, from + length).join(''))

onEachEngine('a search through a text index', (engine) => {
  it('finds what reading every row would, be it rare, common or renamed', async (t) => {
    const { db, admin } = await openPlant(t, engine)
    const codes = [...range(1300).map((number) => `B-${number}`), ...oddCodes]
    const inputs = codes.map((code) => ({ code, size: 'PCR-15', cureLimit: 9 }))
    const ids = await db.write((trx) => insertBladders(trx, admin, inputs))
    await workOff(db)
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
      examples: [...words, 'w', 'W-'].map((word) => [[word]]),
      numRuns: 80,
    })
  })

  it('finds two letters in the audit log, before and after they are indexed', async (t) => {
    const { db, admin, addPress } = await openPlant(t, engine)
    const changes = range(1300).map((number) => ({
      kind: 'product',
      label: number === 700 ? 'OLD-ZJ' : `X-${number}`,
      after: { id: admin.id },
      fields: ['id'],
    }))
    await db.write((trx) => recordChanges(trx, admin, changes))
    await workOff(db)
    await addPress({ code: 'ZJ-NEW' })
    const search = async () =>
      (await admin.ok.get('/audit-log?q=zj')).items.map(({ label }) => label)
    assert.deepEqual(await search(), ['ZJ-NEW', 'OLD-ZJ'])
    await workOff(db)
    assert.deepEqual(await search(), ['ZJ-NEW', 'OLD-ZJ'])
  })
})

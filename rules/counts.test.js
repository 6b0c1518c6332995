import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sum } from 'es-toolkit'
import fc from '#test/properties.js'
import {
  clashes,
  entriesAfter,
  largestVarianceFirst,
  totalOf,
  varianceOf,
} from './counts.js'

test('a line is the exact sum of what was added since its last replace', () => {
  const entry = fc.record({
    mode: fc.constantFrom('add', 'add', 'replace'),
    thousandths: fc.nat(),
  })
  fc.assert(
    fc.property(fc.array(entry), (inputs) => {
      const entries = inputs.reduce(
        (before, { mode, thousandths }) =>
          entriesAfter(before, { mode, countedQty: thousandths / 1000 }),
        []
      )
      const start = inputs.findLastIndex(({ mode }) => mode === 'replace')
      const summed = inputs.slice(Math.max(0, start))
      assert.equal(
        totalOf(entries),
        sum(summed.map((input) => input.thousandths)) / 1000
      )
    })
  )
})

test('no entry is erased unseen', () => {
  const ids = fc.subarray([...'abcd'])
  const modes = fc.constantFrom(undefined, 'add', 'replace', 'remove')
  fc.assert(
    fc.property(ids, ids, modes, (present, replaces, mode) => {
      const entries = present.map((clientId) => ({ clientId, qty: 1 }))
      const input = { clientId: 'new', countedQty: 1, mode, replaces }
      fc.pre(!clashes(entries, input))
      const kept = entriesAfter(entries, input).map(({ clientId }) => clientId)
      return present.every((id) => kept.includes(id) || replaces.includes(id))
    })
  )
})

test('variances are exact, and sort largest first with a new item as 100%', () => {
  const variances = [
    [500, 520],
    [0.1, 0.3],
    [50, 45],
    [0, 6],
    [500, 550],
  ].map(([expectedQty, countedQty]) => varianceOf({ expectedQty, countedQty }))
  assert.deepEqual(variances.sort(largestVarianceFirst).map(Object.values), [
    [0.2, 200],
    [6, null],
    [50, 10],
    [-5, -10],
    [20, 4],
  ])
})

import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from '#test/properties.js'
import { shareOut } from './curePeriods.js'
import { totalOf } from './cures.js'

const quarterAndRest = [
  { from: 0, to: 25 },
  { from: 25, to: 100 },
]
const sharesOf = (count, entries) =>
  shareOut({ count, defects: 0 }, quarterAndRest, entries).map(
    (share) => share.count
  )

test('a total is shared by time', () => {
  assert.deepEqual(sharesOf(40, []), [10, 30])
})

test('a range gets at least the cures that a controller reported in it', () => {
  assert.deepEqual(sharesOf(40, [{ at: 5, count: 22, defects: 0 }]), [22, 18])
  assert.deepEqual(sharesOf(40, [{ at: 50, count: 38, defects: 0 }]), [2, 38])
})

test('shares add up to the total, and none has more defects than cures', () => {
  const anyTotal = fc
    .tuple(fc.nat(60), fc.nat(60))
    .map(([good, defects]) => ({ count: good + defects, defects }))
  const anyRanges = fc
    .array(fc.integer({ min: 1, max: 100 }), { minLength: 1, maxLength: 5 })
    .map((lengths) =>
      lengths.map((length, index) => ({
        from: index * 100,
        to: index * 100 + length,
      }))
    )
  const anyEntries = fc.array(
    fc.record({ at: fc.nat(500), count: fc.nat(50), defects: fc.constant(0) })
  )
  fc.assert(
    fc.property(anyTotal, anyRanges, anyEntries, (total, ranges, entries) => {
      const shares = shareOut(total, ranges, entries)
      assert.deepEqual(totalOf(shares), total)
      assert.ok(
        shares.every(({ count, defects }) => defects >= 0 && defects <= count)
      )
    })
  )
})

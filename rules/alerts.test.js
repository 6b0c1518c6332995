import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from '#test/properties.js'
import { alertReaders, alertText, alertTypes, isSilenced } from './alerts.js'
import { roles } from './permissions.js'
import { wordsIn } from './words.js'

const staff = fc
  .array(fc.constantFrom(...roles), { minLength: 1 })
  .map((list) => list.map((role, id) => ({ id, role })))

test('a report reaches every other supervisor, or else every other manager', () => {
  fc.assert(
    fc.property(staff, ([actor, ...others]) => {
      const inRole = (wanted) => others.filter(({ role }) => role === wanted)
      assert.deepEqual(
        alertReaders('issue_new', { params: {}, actorId: actor.id }, [
          actor,
          ...others,
        ]),
        inRole('supervisor').length > 0
          ? inRole('supervisor')
          : inRole('manager')
      )
    })
  )
})

test('no setting silences an escalation, and with none set nothing is silenced', () => {
  const line = fc.constantFrom('A', 'B', 'C')
  const alert = fc.record({
    type: fc.constantFrom(...Object.keys(alertTypes)),
    params: fc.record({ line: fc.option(line) }),
    createdAt: fc.nat(),
  })
  const settings = fc.record({
    lines: fc.array(line),
    offShiftUntil: fc.option(fc.nat()),
  })
  fc.assert(
    fc.property(alert, settings, (any, chosen) => {
      assert.ok(!isSilenced({ ...any, type: 'issue_escalated' }, chosen))
      assert.ok(!isSilenced(any, { lines: [], offShiftUntil: null }))
    })
  )
})

test('quantities are written as their reader writes them', () => {
  const params = {
    qty: -1.125,
    unit: 'kg',
    locationName: 'A1',
    minLevel: 12500.5,
  }
  const bodyIn = (language) =>
    alertText(wordsIn(language), { type: 'low_stock', params }, language).body
  assert.equal(bodyIn('en'), '−1.125 kg in A1, minimum 12,500.5')
  assert.equal(bodyIn('es'), '−1,125 kg en A1, mínimo 12.500,5')
})

import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from '#test/properties.js'
import { wearOf } from './bladders.js'
import { actionsOn, issueStatuses, severities, urgencyOf } from './issues.js'
import { tabsFor } from './permissions.js'
import { readServerAddress } from './serverAddress.js'
import { compareNaturally, excerptOf, identityKey } from './text.js'
import { wordsIn } from './words.js'

test('a bladder is due from 90% of its limit, and over from 100%', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 100_000 }), (cureLimit) => {
      const firstDue = cureLimit - Math.floor(cureLimit / 10)
      assert.deepEqual(
        [firstDue - 1, firstDue, cureLimit - 1, cureLimit].map((cureCount) =>
          wearOf({ cureCount, cureLimit })
        ),
        ['ok', 'due', 'due', 'over']
      )
    })
  )
})

test('codes sort by the value of their numbers', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.nat(),
      fc.constantFrom('', '0', '00'),
      (a, b, zeros) => {
        assert.equal(
          compareNaturally(`P-${zeros}${a}L`, `p-${b}l`),
          Math.sign(a - b)
        )
      }
    )
  )
})

test('a code is the same whatever its case and outer spaces', () => {
  fc.assert(
    fc.property(
      fc.string(),
      (code) => identityKey(` ${code.toUpperCase()}\t`) === identityKey(code)
    )
  )
})

test('an excerpt never cuts a letter in half', () => {
  const text = fc.string({ unit: 'binary', minLength: 130, maxLength: 160 })
  fc.assert(fc.property(text, (long) => excerptOf(long).isWellFormed()))
})

test("a user's text goes into a message as typed", () => {
  const text = fc
    .array(fc.constantFrom('%{code}', '$&', '$1', '{{code}}', 'x'))
    .map((parts) => parts.join(''))
  fc.assert(
    fc.property(
      text,
      (code) =>
        wordsIn('en')('errors.code_taken', { code }) ===
        `The code ${code} is already in use.`
    )
  )
})

test('an issue goes open, acknowledged, resolved, or is rejected on the way', () => {
  assert.deepEqual(
    issueStatuses.map((status) => actionsOn({ status })),
    [['acknowledge', 'reject'], ['resolve', 'reject'], [], []]
  )
})

test('a worse unresolved issue is always more urgent than a milder one', () => {
  const rank = fc.nat(severities.length - 1)
  fc.assert(
    fc.property(
      rank,
      rank,
      fc.constantFrom('open', 'acknowledged'),
      fc.constantFrom(...issueStatuses),
      (worse, milder, status, otherStatus) => {
        fc.pre(worse > milder)
        return (
          urgencyOf({ status, severity: severities[worse] }) >
          urgencyOf({ status: otherStatus, severity: severities[milder] })
        )
      }
    )
  )
})

test('each role has its own tabs', () => {
  const floor = ['Work', 'Inventory', 'Alerts', 'Me']
  const expected = {
    employee: floor,
    technician: floor,
    supervisor: ['Dashboard', ...floor],
    manager: ['Dashboard', ...floor],
    executive: ['Dashboard', 'Alerts', 'Me'],
    admin: ['Users', 'Me'],
  }
  for (const [role, tabs] of Object.entries(expected))
    assert.deepEqual(tabsFor({ role }), tabs)
})

test('a server address is read as typed or pasted, and is https except on loopback', () => {
  const cases = {
    ' Plant.example:8443 ': { url: 'https://plant.example:8443' },
    'HTTPS://plant.example/office/': { url: 'https://plant.example' },
    'http://localhost:8080': { url: 'http://localhost:8080' },
    'http://[::1]:8080': { url: 'http://[::1]:8080' },
    'http://plant.example': { problem: 'https_required' },
    'http://localhost.plant.example': { problem: 'https_required' },
    'http://localhost@plant.example': { problem: 'not_an_address' },
    '': { problem: 'not_an_address' },
  }
  for (const [typed, expected] of Object.entries(cases))
    assert.deepEqual(readServerAddress(typed), expected)
})

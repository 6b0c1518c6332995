import assert from 'node:assert/strict'
import { it } from 'node:test'
import { onEachEngine } from '#test/engines.js'
import { openPlant } from '#test/plant.js'

onEachEngine('the audit log', (engine) => {
  it('says who changed what, from what to what, and holds no secret', async (t) => {
    const { admin, addUser, addPress } = await openPlant(t, engine)
    const [user, press] = [
      await addUser('employee'),
      await addPress({ code: 'P-12' }),
    ]
    const password = 'a starting password'
    await admin.ok.patch(`/presses/${press.id}`, { line: 'B' })
    await admin.ok.patch(`/presses/${press.id}`, { line: 'B' })
    await admin.ok.patch(`/users/${user.id}`, { role: 'technician', password })
    await admin.ok.patch('/plant', { mailAfterSeconds: 60 })
    const { id, key } = await admin.ok.post('/api-keys', {
      name: 'ERP',
      scopes: ['stock'],
    })
    await admin.ok.delete(`/api-keys/${id}`)

    const { items } = await admin.ok.get('/audit-log?limit=6')
    const told = ({ kind, action, changes }) => [
      kind,
      action,
      ...changes.map(({ field, from, to }) => `${field}: ${from} > ${to}`),
    ]
    assert.deepEqual(items.map(told), [
      ['key', 'revoked'],
      ['key', 'created', 'name: null > ERP', 'scopes: null > stock'],
      ['plant', 'changed', 'mailAfterSeconds: 120 > 60'],
      ['user', 'password_set'],
      ['user', 'changed', 'role: employee > technician'],
      ['press', 'changed', 'line: A > B'],
    ])
    assert.ok(items.every(({ userId }) => userId === admin.id))
    assert.doesNotMatch(JSON.stringify(items), new RegExp(`${key}|${password}`))
    assert.equal(
      (await admin.ok.get('/audit-log?q=p-12&kind=press')).items.length,
      2
    )
  })
})

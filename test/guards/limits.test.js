import assert from 'node:assert/strict'
import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { it } from 'node:test'
import { range } from 'es-toolkit'
import { excessIn } from '#server/http/jsonLimits.js'
import { assertRefused } from '#test/client.js'
import { drawnPhoto, photoForm } from '#test/photos.js'
import { openPlant } from '#test/plant.js'
import fc from '#test/properties.js'
import { openBusyPlant } from './busyPlant.js'

const MEGABYTE = 2 ** 20
const FORM = 'multipart/form-data; boundary=x'

const nested = (depth, core) => range(depth).reduce((inner) => [inner], core)

// Sends the headers and never a body, so an answer shows that the server did not wait for one.
async function announce(url, { token }, { bytes, type = 'application/json' }) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': type,
    'content-length': bytes,
  }
  const sending = request(url, { method: 'POST', headers, agent: false })
  sending.flushHeaders()
  const [response] = await once(sending, 'response')
  const body = await json(response)
  sending.destroy()
  return { status: response.statusCode, body }
}

it('Refuses too large a body unread, and names the limit', async (t) => {
  const plant = await openBusyPlant(t, 'sqlite')
  const { technician, admin, curesKey, stockKey } = plant.callers
  const origin = await plant.app.listen({ host: '127.0.0.1', port: 0 })
  for (const [path, caller, megabytes, type] of [
    ['/auth/login', plant.guest, 1],
    ['/issues', technician, 1],
    ['/cures', curesKey, 4],
    ['/stock-movements', stockKey, 8],
    ['/photos', technician, 10, FORM],
    ['/imports/products', admin, 30, FORM],
  ]) {
    const answer = await announce(`${origin}/api${path}`, caller, {
      bytes: (megabytes + 0.5) * MEGABYTE,
      type,
    })
    assertRefused(answer, 413, 'too_large')
    assert.equal(answer.body.error.params.limit, `${megabytes} MB`)
  }
  assertRefused(
    await announce(`${origin}/api/nothing`, plant.guest, { bytes: 100 }),
    404,
    'not_found'
  )
})

it('Refuses deep nesting, a huge list and too many values before checking any item', async (t) => {
  const { guest, callers, aMovement } = await openBusyPlant(t, 'sqlite')
  const { stockKey, curesKey } = callers
  assertRefused(await guest.post('/auth/login', nested(16, 0)), 422, 'invalid')
  assertRefused(await guest.post('/auth/login', nested(17, 0)), 413, 'too_deep')

  for (const [key, path] of [
    [stockKey, '/stock-movements'],
    [curesKey, '/cures'],
  ]) {
    const feed = (count, item) =>
      key.post(path, { items: Array(count).fill(item) })
    assertRefused(await feed(1_000_000, {}), 413, 'list_too_long')
    assertRefused(await feed(5000, range(50)), 413, 'too_many_values')
    assertRefused(
      await feed(5001, aMovement(1, { pressCode: 'P-1', count: 1 })),
      422,
      'invalid',
      'items'
    )
  }
})

it('Counts no bracket, quote or backslash inside a text as nesting', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'[]{}",\\a'),
    maxLength: 80,
    size: 'max',
  })
  fc.assert(
    fc.property(text, fc.nat(20), (words, depth) => {
      const excess = excessIn(JSON.stringify({ [words]: nested(depth, words) }))
      assert.equal(excess?.code, depth >= 16 ? 'too_deep' : undefined)
    })
  )
})

it('Refuses a photo past 10 MB or 50 megapixels, and a 121st upload in a minute', async (t) => {
  const { addUser } = await openPlant(t, 'sqlite')
  const [user, colleague] = [
    await addUser('employee'),
    await addUser('employee'),
  ]
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  const upload = (bytes, sender = user) =>
    sender.post('/photos', photoForm(bytes))
  assertRefused(await upload(Buffer.alloc(10 * MEGABYTE + 1)), 413, 'too_large')

  // Only its frame header claims 8000 × 8000, so decoding it would give another refusal.
  const small = await drawnPhoto(40, 30).toBuffer()
  const huge = Buffer.from(small)
  const frame = huge.indexOf('ffc0', 'hex')
  for (const offset of [5, 7]) huge.writeUInt16BE(8000, frame + offset)
  assert.equal((await upload(huge)).body.error.params.limit, '50 MP')

  await Promise.all(range(117).map(() => user.post('/photos')))
  assert.equal((await upload(small)).status, 201)
  assertRefused(await upload(small), 429, 'too_many_requests')
  assert.equal((await upload(small, colleague)).status, 201)
})

it("Answers a malformed address, an unknown route and an unreadable body in the API's own form", async (t) => {
  const plant = await openPlant(t, 'sqlite')
  const { app, admin } = plant
  assertRefused(await admin.get('/products/%zz'), 400, 'bad_request')
  assertRefused(
    await admin.get(`/products/by-barcode/${'9'.repeat(1001)}`),
    404,
    'not_found'
  )
  for (const method of ['get', 'post', 'put', 'patch', 'delete'])
    assertRefused(await admin[method]('/nothing'), 404, 'not_found')
  assertRefused(await admin.delete('/users'), 404, 'not_found')

  for (const [type, payload] of [
    ['application/json', '{"email":'],
    ['application/json', '{"__proto__":{"role":"admin"}}'],
    ['text/plain', '{}'],
  ]) {
    const answer = await app.inject({
      method: 'POST',
      url: '/api/auth/login',
      headers: { 'content-type': type },
      payload,
    })
    assertRefused(
      { status: answer.statusCode, body: answer.json() },
      400,
      'bad_request'
    )
  }
})

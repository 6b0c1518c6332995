import assert from 'node:assert/strict'
import { it } from 'node:test'
import { pick } from 'es-toolkit'
import { openPlant } from '#test/plant.js'

const expected = {
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
  'referrer-policy': 'no-referrer',
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
}

it('Both web apps come with strict headers, and no answer of the API is cached', async (t) => {
  const { app, admin } = await openPlant(t, 'sqlite')
  for (const url of ['/', '/alerts', '/office/', '/office/reset']) {
    const { statusCode, headers } = await app.inject({
      url,
      headers: { accept: 'text/html' },
    })
    assert.equal(statusCode, 200, url)
    assert.deepEqual(pick(headers, Object.keys(expected)), expected)
    const policy = headers['content-security-policy'].split(';')
    for (const directive of [
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "frame-ancestors 'none'",
      "object-src 'none'",
      "base-uri 'none'",
    ])
      assert.ok(policy.includes(directive), `${url} lacks ${directive}`)
  }
  const { headers } = await admin.get('/users')
  assert.equal(headers['cache-control'], 'no-store')
  assert.equal(headers['x-content-type-options'], 'nosniff')
  assert.match(headers['content-security-policy'], /^default-src 'none'/)
})

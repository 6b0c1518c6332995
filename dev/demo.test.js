import assert from 'node:assert/strict'
import { fork } from 'node:child_process'
import { describe, it } from 'node:test'
import Fastify from 'fastify'
import { assertRefused } from '#test/client.js'
import { eventually } from '#test/eventually.js'
import { freePort } from '#test/freePort.js'
import { clientAt } from '#test/httpClient.js'
import { controlPage } from './controlPage.js'

describe('the demo', () => {
  it('prints logins that work, catches mail and has fault switches', async (t) => {
    const port = await freePort()
    const demo = fork(new URL('./demo.js', import.meta.url), ['--port', port], {
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    })
    t.after(() => demo.kill())
    let output = ''
    demo.stdout.on('data', (text) => (output += text))
    const [, email, password] = await eventually(
      () => output.match(/(technician@\S+) +(\S+)/),
      120_000
    )
    const origin = `http://127.0.0.1:${port}`
    const expo = 'http://localhost:8081'
    const guest = clientAt(origin, null, { headers: { origin: expo } })
    const signIn = () => guest.post('/auth/login', { email, password })
    const flip = (path) =>
      fetch(`${origin}/dev/${path}`, {
        method: 'POST',
        body: new URLSearchParams(),
      })

    await flip('forbidden/on')
    const refused = await signIn()
    assertRefused(refused, 403, 'not_registered')
    assert.equal(refused.headers['access-control-allow-origin'], expo)
    await flip('forbidden/off')
    assert.equal((await signIn()).status, 200)
    const { headers } = await guest.get('/me')
    assert.equal(headers['access-control-allow-origin'], expo)

    await guest.ok.post('/auth/forgot', { email })
    await eventually(async () => {
      const page = await (await fetch(`${origin}/dev`)).text()
      return page.includes(`href="http://localhost:${port}/office/reset#`)
    })
  })

  it('hides the caught mail from other machines', async () => {
    const app = Fastify().register(controlPage, { faults: {}, inbox: [] })
    const statusFor = async (remoteAddress) =>
      (await app.inject({ url: '/', remoteAddress })).statusCode
    assert.equal(await statusFor('127.0.0.1'), 200)
    assert.equal(await statusFor('192.168.4.20'), 404)
  })
})

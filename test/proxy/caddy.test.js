import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { it } from 'node:test'
import { Agent } from 'undici'
import { loadCredentials } from '#server/tls/loadCredentials.js'
import { readPlantCertificate } from '#server/tls/plantCertificate.js'
import { startCommand } from '#test/command.js'
import { eventually } from '#test/eventually.js'
import { freePort } from '#test/freePort.js'
import { clientAt } from '#test/httpClient.js'
import { drawnPhoto, photoForm } from '#test/photos.js'
import { anIssue } from '#test/plant.js'
import { findProgram } from '#test/programs.js'

const skip = !findProgram(['caddy']) && 'Caddy is not installed'
const example = new URL('../../docs/examples/Caddyfile', import.meta.url)

// The manual's Caddyfile, but on loopback and with a certificate made here.
async function startCaddy(t, server) {
  const { dataDir } = server.storage
  const origin = `https://127.0.0.1:${await freePort()}`
  await loadCredentials({ dataDir, publicUrl: origin })
  const site = (await readFile(example, 'utf8'))
    .replace(':8443', `:${server.port}`)
    .replace(
      'treadshift.example.com {',
      `${origin} {\nbind 127.0.0.1\ntls tls/server.key tls/server.key`
    )
  const options = '{\nadmin off\nauto_https off\n}'
  await writeFile(join(dataDir, 'Caddyfile'), `${options}\n${site}`)
  const caddy = spawn('caddy', ['run'], {
    cwd: dataDir,
    env: { PATH: process.env.PATH, HOME: dataDir },
  })
  t.after(() => caddy.kill('SIGKILL'))
  let log = ''
  caddy.stderr.on('data', (text) => (log += text))
  await eventually(() => {
    if (caddy.exitCode !== null) throw new Error(log)
    return log.includes('serving initial configuration')
  })
  return { origin, ca: await readPlantCertificate({ dataDir }) }
}

it('Through Caddy', { skip }, async (t) => {
  const server = await startCommand(t)
  const admin = await server.setUp()
  const { email, password } = await server.addUser(admin, 'technician')
  const supervisor = await server.addUser(admin, 'supervisor')
  const { origin, ca } = await startCaddy(t, server)
  const from = (localAddress) => ({
    dispatcher: new Agent({ localAddress, connect: { ca } }),
  })
  const phone = from('127.0.0.2')
  const signIn = (options, password) =>
    clientAt(origin, null, options).post('/auth/login', { email, password })

  await t.test('sign-in, photos and live events work', async () => {
    const { body: session } = await signIn(phone, password)
    const technician = clientAt(origin, session.token, phone)
    const { body } = await fetch(`${origin}/api/events`, {
      ...phone,
      headers: { authorization: `Bearer ${supervisor.token}` },
    })
    const events = body.pipeThrough(new TextDecoderStream()).getReader()
    let heard = ''
    async function hear(text) {
      while (!heard.includes(text)) {
        heard += (await events.read()).value ?? assert.fail('The stream ended')
      }
    }
    await hear('ready')

    const photo = photoForm(await drawnPhoto().toBuffer())
    const { url } = await technician.ok.post('/photos', photo)
    await technician.ok.post('/issues', anIssue({ photoUrls: [url] }))
    await hear('issue_new')
    assert.deepEqual(await technician.ok.get(url), await supervisor.ok.get(url))
  })

  await t.test(
    'a guesser is stopped whatever address they claim, and the owner is not',
    async () => {
      const statuses = []
      for (let guess = 1; guess <= 11; guess++) {
        const headers = { 'x-forwarded-for': `127.0.1.${guess}` }
        const options = { ...from('127.0.0.3'), headers }
        statuses.push((await signIn(options, `guess ${guess}`)).status)
      }
      assert.deepEqual(statuses, [...Array(10).fill(401), 429])
      assert.equal((await signIn(phone, password)).status, 200)
    }
  )
})

import assert from 'node:assert/strict'
import { readdir, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, it } from 'node:test'
import { version } from '#server/version.js'
import { assertRefused } from '#test/client.js'
import { firstAdmin, runCommand, startCommand } from '#test/command.js'
import { emptyStorage } from '#test/engines.js'
import { eventually } from '#test/eventually.js'
import { freePort } from '#test/freePort.js'
import { newKey } from '#test/plant.js'
import { startMailCatcher } from '../../dev/mailCatcher.js'

describe('treadshift serve', () => {
  it('starts with TLS and a set-up link, and keeps its files to their owner', async (t) => {
    const env = { TREADSHIFT_PUBLIC_URL: 'https://curing.works.example' }
    const server = await startCommand(t, { tls: true, env })
    const path = `/office/setup#${server.setupCode}`
    for (const text of [
      `https://curing.works.example${path}\n`,
      `https://localhost:${server.port}${path}\n`,
      'certificate warning',
    ]) {
      assert.ok(server.output().includes(text), text)
    }
    const admin = await server.setUp()
    const authority = String(await server.guest.ok.get('/plant-certificate'))
    assert.match(authority, /^-----BEGIN CERTIFICATE-----/)
    assert.doesNotMatch(authority, /KEY-----/)

    await server.restart()
    assert.equal(server.setupCode, null)
    assert.equal(String(await admin.ok.get('/plant-certificate')), authority)
    assert.equal(server.output().match(/every phone needs/g).length, 1)

    await server.stop('SIGKILL')
    const { dataDir } = server.storage
    const names = await readdir(dataDir, { recursive: true })
    assert.ok(names.includes('treadshift.db-wal'))
    for (const name of names) {
      assert.equal((await stat(join(dataDir, name))).mode & 0o077, 0, name)
    }
  })

  it('says plainly that its port is in use', async (t) => {
    const { storage, port } = await startCommand(t)
    const env = { TREADSHIFT_PORT: port, TREADSHIFT_BEHIND_PROXY: true }
    assert.deepEqual(await runCommand(['serve'], { storage, env }), {
      code: 1,
      output: `Port ${port} is in use. Stop the program that has it, or set TREADSHIFT_PORT.\n`,
    })
  })

  it('names a wrong setting, with no stack and no password', async (t) => {
    const storage = await emptyStorage('sqlite')
    t.after(storage.remove)
    const refuses = async (env, message) => {
      const { code, output } = await runCommand(['serve'], { storage, env })
      assert.equal(code, 1)
      assert.match(output, message)
      assert.doesNotMatch(output, /\n +at |hunter2/)
    }
    const nobodyThere = `postgres://plant:hunter2@127.0.0.1:${await freePort()}/plant`
    await refuses(
      { TREADSHIFT_DATABASE_URL: nobodyThere },
      /TREADSHIFT_DATABASE_URL cannot be opened: connect ECONNREFUSED/
    )
    await refuses(
      { TREADSHIFT_TLS_CERT: 'no.pem', TREADSHIFT_TLS_KEY: 'no.key' },
      /^TREADSHIFT_TLS_CERT .*no\.pem/
    )
    await writeFile(
      join(storage.dataDir, '.env'),
      'TREADSHIFT_PORT=eighty\nTREADSHIFT_LOG_LEVEL=loud\n'
    )
    await refuses(
      { TREADSHIFT_LOG_LEVEL: 'Warn' },
      /^TREADSHIFT_PORT must be a whole number from 1 to 65535\n$/
    )
  })

  it('answers --help and --version', async (t) => {
    const storage = await emptyStorage('sqlite')
    t.after(storage.remove)
    const help = await runCommand(['--help'], { storage })
    assert.match(help.output, /serve.*TREADSHIFT_DATA_DIR/s)
    assert.deepEqual(await runCommand(['--version'], { storage }), {
      code: 0,
      output: `${version}\n`,
    })
  })

  it('logs requests as JSON, and no token, code or password', async (t) => {
    const mail = await startMailCatcher()
    t.after(mail.close)
    const server = await startCommand(t, {
      env: {
        TREADSHIFT_LOG_LEVEL: 'debug',
        TREADSHIFT_SMTP_URL: mail.settings.smtpUrl,
        TREADSHIFT_MAIL_FROM: mail.settings.mailFrom,
      },
    })
    const { guest } = server
    const { email } = firstAdmin
    const admin = await server.setUp()
    const key = await newKey(admin, 'cures')
    await server.as(key).get('/users')
    await guest.get(`/me?token=${admin.token}`)
    await guest.get(`/${admin.token}`)
    assertRefused(await guest.get(`/%zz${admin.token}`), 400, 'bad_request')
    await guest.post('/auth/login', { email, password: 'a mistyped secret' })
    await guest.post('/auth/forgot', { email })
    const [, code] = (await eventually(() => mail.inbox[0])).text.match(
      /#(\w+)/
    )
    await guest.ok.post('/auth/reset', { code, password: 'a brand new secret' })
    assertRefused(await guest.get('/plant-certificate'), 404, 'not_found')
    await server.stop()

    const output = server.output()
    for (const secret of [
      admin.token,
      key,
      code,
      firstAdmin.password,
      'secret',
    ]) {
      assert.ok(!output.includes(secret), secret)
    }
    const lines = output.match(/^\{.*/gm)
    assert.ok(!lines.join().includes(server.setupCode))
    const { level, status, req } = lines
      .map((line) => JSON.parse(line))
      .find((entry) => entry.req?.route === '/api/auth/login')
    assert.deepEqual([level, status, req.ip], ['info', 401, '127.0.0.1'])
  })
})

import assert from 'node:assert/strict'
import { X509Certificate } from 'node:crypto'
import { once } from 'node:events'
import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, it } from 'node:test'
import { checkServerIdentity, connect, createServer } from 'node:tls'
import { DAY, HOUR } from '#rules/time.js'
import { emptyStorage } from '#test/engines.js'
import { eventually } from '#test/eventually.js'
import { serve } from '../serve.js'
import { readSettings } from '../settings.js'
import { issueAuthority, issueServerCertificate } from './issue.js'
import { loadCredentials } from './loadCredentials.js'
import { serverNames } from './names.js'
import {
  readCertificateFacts,
  readPlantCertificate,
} from './plantCertificate.js'

const publicUrl = 'https://curing.works.example'

async function emptySettings(t) {
  const { dataDir, remove } = await emptyStorage('sqlite')
  t.after(remove)
  return { dataDir, publicUrl }
}

// Has the CA sign for `name`, and asks a client on loopback that trusts the CA.
async function isTrustedFor(authority, name) {
  const pem = await issueServerCertificate(authority, [name])
  const server = createServer({ cert: pem, key: pem }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const client = connect(server.address().port, '127.0.0.1', {
    ca: new X509Certificate(authority).toString(),
    checkServerIdentity: (_host, peer) => checkServerIdentity(name, peer),
  })
  try {
    await once(client, 'secureConnect')
    return true
  } catch (error) {
    assert.match(error.message, /permitted subtree violation/)
    return false
  } finally {
    client.destroy()
    server.close()
  }
}

describe('the plant CA', () => {
  it('can vouch for the plant, and for nobody else', async () => {
    const authority = await issueAuthority('curing.works.example')
    for (const name of ['curing.works.example', 'localhost', '10.2.3.4']) {
      assert.equal(await isTrustedFor(authority, name), true, name)
    }
    for (const name of ['bank.example', 'works.example', '203.0.113.9']) {
      assert.equal(await isTrustedFor(authority, name), false, name)
    }
  })

  it('can vouch for a public address that is the plant, and not its neighbour', async () => {
    const authority = await issueAuthority('203.0.113.9')
    assert.equal(await isTrustedFor(authority, '203.0.113.9'), true)
    assert.equal(await isTrustedFor(authority, '203.0.113.8'), false)
  })

  it("covers the machine's private addresses only", () => {
    const eth0 = ['192.168.4.7', '203.0.113.9', 'fe80::1', 'fd00::7'].map(
      (address) => ({ address })
    )
    assert.deepEqual(serverNames({ publicUrl }, { eth0 }), [
      'curing.works.example',
      'localhost',
      '127.0.0.1',
      '192.168.4.7',
      'fd00::7',
    ])
  })

  it("renews the server's certificate a month before it expires, with the same CA", async (t) => {
    const settings = await emptySettings(t)
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
    const first = await loadCredentials(settings)
    t.mock.timers.tick(330 * DAY)
    const early = await loadCredentials(settings)
    assert.deepEqual(early.credentials, first.credentials)

    t.mock.timers.tick(10 * DAY)
    const { credentials, isNewAuthority } = await loadCredentials(settings)
    const { validTo, keyUsage } = new X509Certificate(credentials.cert)
    assert.equal(Math.round((Date.parse(validTo) - Date.now()) / DAY), 365)
    assert.deepEqual(keyUsage, ['1.3.6.1.5.5.7.3.1'], 'iOS needs serverAuth')
    assert.equal(isNewAuthority, false)
  })

  it('is new for a new host, and the old one again for the old host', async (t) => {
    const settings = await emptySettings(t)
    await loadCredentials(settings)
    const facts = await readCertificateFacts(settings)
    const moved = { ...settings, publicUrl: 'https://new.works.example' }
    assert.equal((await loadCredentials(moved)).isNewAuthority, true)
    assert.notDeepEqual(await readCertificateFacts(moved), facts)
    await loadCredentials(settings)
    assert.deepEqual(await readCertificateFacts(settings), facts)
  })

  it('gives way to a certificate of your own, whose key must match', async (t) => {
    const { dataDir } = await emptySettings(t)
    const [tlsCert, otherKey] = ['a', 'b'].map((name) => join(dataDir, name))
    const pem = await issueAuthority('a.example')
    await writeFile(tlsCert, pem)
    await writeFile(otherKey, await issueAuthority('b.example'))
    const settings = { dataDir, tlsCert, tlsKey: tlsCert }
    assert.equal((await loadCredentials(settings)).credentials.cert, pem)
    assert.equal(await readCertificateFacts(settings), null)
    await assert.rejects(
      loadCredentials({ ...settings, tlsKey: otherKey }),
      /belongs to another certificate/
    )
  })
})

it('A running server takes a renewed certificate into use within the hour', async (t) => {
  const { dataDir, remove } = await emptyStorage('sqlite')
  const settings = {
    ...readSettings({ TREADSHIFT_DATA_DIR: dataDir }),
    host: '127.0.0.1',
    port: 0,
    logLevel: 'error',
  }
  t.mock.timers.enable({ apis: ['setInterval'] })
  const { app } = await serve(settings)
  t.after(() => app.close().then(remove))
  const ca = await readPlantCertificate(settings)
  async function serialInUse() {
    const client = connect(app.server.address().port, settings.host, { ca })
    await once(client, 'secureConnect')
    const { serialNumber } = client.getPeerCertificate()
    client.destroy()
    return serialNumber
  }

  const first = await serialInUse()
  await rm(join(dataDir, 'tls/server.key'))
  t.mock.timers.tick(HOUR)
  await eventually(async () => (await serialInUse()) !== first)
})

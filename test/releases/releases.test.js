import assert from 'node:assert/strict'
import { readFileSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { it } from 'node:test'
import { gunzipSync } from 'node:zlib'
import sharp from 'sharp'
import { restoreBackup } from '#server/backup/restoreBackup.js'
import { version } from '#server/version.js'
import { emptyStorage, onEachEngine } from '#test/engines.js'
import { outboxPhone } from '#test/outboxPhone.js'
import { openServer } from '#test/plant.js'
import { readTables } from '#test/tables.js'

const releases = readdirSync(import.meta.dirname).filter((name) =>
  /^\d/.test(name)
)
const EMPTIED_BY_TIME = ['sessions', 'oneTimeCodes', 'attempts', 'alertTimers']

const pathIn = (release, name) => join(import.meta.dirname, release, name)
const jsonIn = (release, name) =>
  JSON.parse(readFileSync(pathIn(release, name)))

async function sendStoredOutbox(t, user, { disk, photos }) {
  const phone = outboxPhone(t)
  for (const [key, text] of Object.entries(disk)) phone.disk.set(key, text)
  for (const [id, base64] of Object.entries(photos)) {
    phone.photoFiles.set(id, Buffer.from(base64, 'base64'))
  }
  await phone.start(user)
  await phone.sendAll()
  assert.deepEqual(phone.items, [])
}

// `fill(storage)` puts the release's data into an empty storage of `engine`.
async function assertOpensWhole(t, release, engine, fill) {
  const { remove, ...storage } = await emptyStorage(engine)
  await fill(storage)
  const server = await openServer(t, 'sqlite', storage)
  t.after(remove)

  const tables = await readTables(server.db)
  for (const [name, count] of Object.entries(
    jsonIn(release, 'rowCounts.json')
  )) {
    if (!EMPTIED_BY_TIME.includes(name))
      assert.equal(tables[name].length, count, name)
  }

  const phone = jsonIn(release, 'phone.json')
  const { token, user } = await server.guest.ok.post('/auth/login', phone.login)
  const technician = { ...user, ...server.as(token) }
  const { get } = technician.ok
  const list = async (path) => (await get(path)).items
  await sendStoredOutbox(t, technician, phone)

  const [{ status, bladder }] = await list('/presses')
  assert.deepEqual(
    [status, bladder.code, bladder.cureCount],
    ['running', 'B-204', 40]
  )
  const [product] = await list('/products?q=agent')
  assert.equal((await get(`/products/${product.id}`)).stock[0].qty, 50)

  // Of each of these, one was on the server and one in the outbox.
  const [count] = await list('/count-sessions')
  assert.equal(
    (await get(`/count-sessions/${count.id}`)).lines[0].countedQty,
    3
  )
  assert.equal((await list('/leave-messages')).length, 2)
  const photoUrls = (await list('/issues')).flatMap((issue) => issue.photoUrls)
  assert.equal(photoUrls.length, 2)
  for (const url of photoUrls) {
    const { width } = await sharp(await get(url.replace('/api', ''))).metadata()
    assert.equal(width, 160)
  }
}

it('This release is stored', () =>
  assert.ok(releases.includes(version), 'Run node test/releases/store.js'))

for (const release of releases) {
  it(`The data folder and outbox of release ${release} open whole`, (t) =>
    assertOpensWhole(t, release, 'sqlite', ({ database }) => {
      const stored = readFileSync(pathIn(release, 'treadshift.db.gz'))
      writeFileSync(database, gunzipSync(stored))
    }))

  onEachEngine(`The backup of release ${release}`, (engine) => {
    it('opens whole', (t) =>
      assertOpensWhole(t, release, engine, (storage) =>
        restoreBackup(storage, pathIn(release, 'plant.backup'))
      ))
  })
}

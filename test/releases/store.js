// Stores this release's data folder, backup and phone outbox, for later releases to open.
// Run it once the schema is final: node test/releases/store.js
import assert from 'node:assert/strict'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { it } from 'node:test'
import { gzipSync } from 'node:zlib'
import { mapValues, pick } from 'es-toolkit'
import { isoTime } from '#rules/time.js'
import { openDatabase } from '#server/db/database.js'
import { version } from '#server/version.js'
import { runCommand, startCommand } from '#test/command.js'
import { outboxPhone } from '#test/outboxPhone.js'
import { drawnPhoto } from '#test/photos.js'
import { sendPressEdit } from '#test/plant.js'
import { queueOneOfEach, setUpSmallPlant } from '#test/smallPlant.js'
import { readTables } from '#test/tables.js'

const folder = join(import.meta.dirname, version)

async function workAShift({
  technician,
  erp,
  presses,
  bladders,
  product,
  location,
}) {
  const edit = { status: 'running', bladderInId: bladders[0].id }
  assert.equal((await sendPressEdit(technician, presses[0], edit)).status, 200)
  const feed = (path, item) =>
    erp.ok.post(path, {
      items: [{ clientId: '1', at: isoTime(Date.now()), ...item }],
    })
  await feed('/cures', { pressCode: presses[0].code, count: 40, defects: 1 })
  await feed('/stock-movements', {
    productCode: product.code,
    locationCode: location.code,
    change: 50,
  })
}

it(`stores release ${version}`, async (t) => {
  // Without TLS, so that no private key is committed.
  const server = await startCommand(t)
  const { storage } = server
  const plant = await setUpSmallPlant(server)
  await workAShift(plant)

  const photo = await drawnPhoto(160, 120).toBuffer()
  const phone = outboxPhone(t)
  await phone.start(plant.technician)
  await queueOneOfEach(phone.outbox, plant, photo)
  await phone.sendAll()
  phone.setOffline(true)
  await queueOneOfEach(phone.outbox, plant, photo)

  await server.stop()
  await mkdir(folder, { recursive: true })
  const backup = await runCommand(['backup', join(folder, 'plant.backup')], {
    storage,
  })
  assert.equal(backup.code, 0, backup.output)
  const db = await openDatabase(storage.database)
  const tables = await readTables(db).finally(() => db.close())
  await writeFile(
    join(folder, 'treadshift.db.gz'),
    gzipSync(await readFile(storage.database))
  )

  const save = (name, value) =>
    writeFile(join(folder, name), `${JSON.stringify(value, null, 2)}\n`)
  await save(
    'rowCounts.json',
    mapValues(tables, (rows) => rows.length)
  )
  await save('phone.json', {
    login: pick(plant.technician, ['email', 'password']),
    disk: Object.fromEntries(phone.disk),
    photos: mapValues(Object.fromEntries(phone.photoFiles), (bytes) =>
      bytes.toString('base64')
    ),
  })
})

import assert from 'node:assert/strict'
import { readFile, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { it } from 'node:test'
import { gunzipSync, gzipSync } from 'node:zlib'
import { DAY } from '#rules/time.js'
import { emptyStorage, engines, onEachEngine } from '#test/engines.js'
import { drawnPhoto, photoForm } from '#test/photos.js'
import { anIssue, openPlant, openServer } from '#test/plant.js'
import { readTables } from '#test/tables.js'
import { seedDemoPlant } from '../../dev/plant/index.js'
import { startSession } from '../accounts/sessions.js'
import { openDatabase } from '../db/database.js'
import { migrate } from '../db/migrate.js'
import { backUpIfDue, readLastBackup } from './dailyBackup.js'
import { restoreBackup } from './restoreBackup.js'
import writeBackup from './writeBackup.js'

async function backUp({ settings }) {
  const db = await openDatabase(settings.database)
  const file = join(settings.dataDir, 'plant.backup')
  await writeBackup(db, { settings, file }).finally(() => db.close())
  return file
}

async function openRestored(t, engine, file) {
  const { remove, ...storage } = await emptyStorage(engine)
  await restoreBackup(storage, file)
  const server = await openServer(t, 'sqlite', storage)
  t.after(remove)
  return server
}

onEachEngine('A backup', (engine) => {
  it('restores every row, photo and search to either engine', async (t) => {
    const source = await openServer(t, engine)
    const { users } = await seedDemoPlant(source.db, { days: 1 })
    const { token } = await source.db.write(async (trx) => {
      // Or they would fire between the two readings.
      await trx.deleteFrom('alertTimers').execute()
      return startSession(trx, users.technician.id)
    })
    const before = source.as(token)
    const photo = photoForm(await drawnPhoto(320, 240).toBuffer())
    const { url } = await before.ok.post('/photos', photo)
    const searches = ['/products?q=valve', '/bladders?q=b-204']
    for (const search of searches)
      assert.ok((await before.ok.get(search)).items.length > 0)
    const file = await backUp(source)

    for (const target of engines) {
      const copy = await openRestored(t, target, file)
      assert.deepEqual(await readTables(copy.db), await readTables(source.db))
      const after = copy.as(token)
      for (const path of [...searches, url]) {
        assert.deepEqual(await after.ok.get(path), await before.ok.get(path))
      }
      assert.equal((await after.post('/issues', anIssue())).status, 201)
    }
  })

  it('holds one moment, while writes go on', async (t) => {
    const plant = await openPlant(t, engine)
    await plant.addUser('supervisor')
    const technician = await plant.addUser('technician')
    const report = () => technician.ok.post('/issues', anIssue())
    await report()
    let isDone = false
    const backup = backUp(plant).finally(() => (isDone = true))
    while (!isDone) await report()

    const { db } = await openRestored(t, engine, await backup)
    const { issues, issueTimeline, alerts } = await readTables(db)
    assert.ok(issues.length > 0)
    assert.equal(issueTimeline.length, issues.length)
    assert.equal(alerts.length, issues.length)
  })

  it('is refused where there is data, and leaves nothing if it is damaged', async (t) => {
    const plant = await openPlant(t, engine)
    const file = await backUp(plant)
    await assert.rejects(restoreBackup(plant.settings, file), /holds data/)

    const storage = await emptyStorage(engine)
    t.after(storage.remove)
    const whole = await readFile(file)
    const wrongChecksum = whole.with(-6, ~whole.at(-6))
    const withoutEnd = gzipSync(String(gunzipSync(whole)).replace(/.*\n$/, ''))
    const cutShort = whole.subarray(0, -30)
    for (const bytes of [cutShort, wrongChecksum, withoutEnd, 'text', '']) {
      await writeFile(`${file}.bad`, bytes)
      await assert.rejects(restoreBackup(storage, `${file}.bad`), /damaged/)
    }
    await restoreBackup(storage, file)
  })

  it('of a newer release is refused, as is its database', async (t) => {
    const plant = await openPlant(t, engine)
    const newer = { name: '29990101-01-future', timestamp: '2999-01-01' }
    await plant.db.write((trx) =>
      trx.insertInto('kysely_migration').values(newer).execute()
    )
    await assert.rejects(migrate(plant.db), /newer release/)
    const storage = await emptyStorage(engine)
    t.after(storage.remove)
    await assert.rejects(
      restoreBackup(storage, await backUp(plant)),
      /newer release/
    )
  })

  it('is made once a day, and only old daily ones are pruned', async (t) => {
    const { db, settings: own } = await openPlant(t, engine)
    const backupDir = join(own.dataDir, 'backups')
    const settings = { ...own, backupDir, backupsKept: 2 }
    assert.equal(await readLastBackup(settings), null)

    t.mock.timers.enable({ apis: ['Date'], now: Date.UTC(2100, 0, 1, 12) })
    assert.ok(await backUpIfDue(db, settings))
    assert.equal(await backUpIfDue(db, settings), null)
    for (const name of ['by-hand.backup', 'daily-1.backup.a.unfinished']) {
      await writeFile(join(backupDir, name), '')
    }
    for (let day = 0; day < 2; day++) {
      t.mock.timers.tick(DAY)
      await backUpIfDue(db, settings)
    }
    assert.deepEqual((await readdir(backupDir)).sort(), [
      'by-hand.backup',
      'daily-2100-01-02.backup',
      'daily-2100-01-03.backup',
    ])
    assert.match((await readLastBackup(settings)).file, /01-03\.backup$/)
  })
})

import { mkdir, readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { MINUTE, isoTime } from '#rules/time.js'
import { hasActiveAdmin } from '../accounts/records.js'
import { whenMissing } from '../operations/readIfThere.js'
import { runLoneTask } from '../tasks/runTask.js'
import { UNFINISHED } from './archive.js'

const CHECK_EVERY = 30 * MINUTE
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.backup$/
const task = new URL('./writeBackup.js', import.meta.url)

const nameAt = (time) => `daily-${isoTime(time).slice(0, 10)}.backup`

const namesIn = async (folder) =>
  (await readdir(folder).catch(whenMissing([]))).sort().reverse()

// Newest first. One that a wrong clock dated ahead must not displace real ones.
const dailyNames = async ({ backupDir }) =>
  (await namesIn(backupDir)).filter(
    (name) => DAILY_NAME.test(name) && name <= nameAt(Date.now())
  )

// The newest daily backup as `{ at, bytes, file }`, or null.
export async function readLastBackup(settings) {
  const [name] = await dailyNames(settings)
  if (!name) return null
  const file = join(settings.backupDir, name)
  const { mtimeMs, size } = await stat(file)
  return { at: isoTime(mtimeMs), bytes: size, file }
}

// What a stop in mid-backup left behind. Another server's draft is still growing.
async function removeAbandoned({ backupDir }) {
  for (const name of await namesIn(backupDir)) {
    if (!name.startsWith('daily-') || !name.endsWith(UNFINISHED)) continue
    const draft = join(backupDir, name)
    if (Date.now() - (await stat(draft)).mtimeMs > CHECK_EVERY) await rm(draft)
  }
}

async function removeOld(settings) {
  for (const name of (await dailyNames(settings)).slice(settings.backupsKept)) {
    await rm(join(settings.backupDir, name), { force: true })
  }
}

// Writes the backup of this UTC day, unless it is there. Gives its path if it did.
export async function backUpIfDue(db, settings) {
  const name = nameAt(Date.now())
  const [newest] = await dailyNames(settings)
  if (newest === name || !(await hasActiveAdmin(db))) return null
  await mkdir(settings.backupDir, { recursive: true, mode: 0o700 })
  const file = join(settings.backupDir, name)
  await removeAbandoned(settings)
  await runLoneTask(db, task, { settings, file })
  await removeOld(settings)
  return file
}

// Not through runRecurring, as a stop must not wait for a long backup.
export function backUpDaily(app, { db, settings }) {
  if (settings.backupsKept === 0) return
  async function check() {
    try {
      const file = await backUpIfDue(db, settings)
      if (file) app.log.info({ file }, 'Wrote the daily backup')
    } catch (error) {
      app.log.error(error, 'The daily backup failed')
    }
    setTimeout(check, CHECK_EVERY).unref()
  }
  app.addHook('onListen', async () => void check())
}

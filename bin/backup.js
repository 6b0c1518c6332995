import { statSync } from 'node:fs'
import { readArchive } from '../server/backup/archive.js'
import writeBackup from '../server/backup/writeBackup.js'
import { withExistingPlant } from '../server/operations/openStorage.js'
import { StartError } from '../server/settings.js'

async function refuseToReplaceOtherFile(file) {
  const existing = statSync(file, { throwIfNoEntry: false })
  if (!existing) return
  const taken = new StartError(
    `${file} exists and is no backup. Name another file.`
  )
  if (!existing.isFile()) throw taken
  if (existing.size === 0) return
  const archive = readArchive(file)
  await archive.next().catch(() => Promise.reject(taken))
  await archive.return()
}

export default async function backupCommand(settings, file) {
  await refuseToReplaceOtherFile(file)
  await withExistingPlant(settings, (db) => writeBackup(db, { settings, file }))
  const megabytes = (statSync(file).size / 1e6).toFixed(2)
  console.log(`Wrote ${file} (${megabytes} MB).`)
}

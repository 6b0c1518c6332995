import { restoreBackup } from '../server/backup/restoreBackup.js'

export default async function restoreCommand(settings, file) {
  const { takenAt } = await restoreBackup(settings, file)
  console.log(`Restored the plant as it stood at ${takenAt}.`)
}

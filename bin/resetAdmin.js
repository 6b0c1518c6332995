import { withExistingPlant } from '../server/operations/openStorage.js'
import { resetAdmin } from '../server/operations/resetAdmin.js'

export default async function resetAdminCommand(settings, wanted) {
  const { email, path } = await withExistingPlant(settings, (db) =>
    resetAdmin(db, wanted)
  )
  console.log(
    `Choose a new password for ${email} here. The link works once, within an hour:\n  ${settings.publicUrl}${path}`
  )
}

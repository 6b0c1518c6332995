import { refusal } from '#rules/errors.js'
import { createPlant } from '../plant/plant.js'
import {
  checkCode,
  endCodes,
  issueCodePath,
  redeemCode,
} from './oneTimeCodes.js'
import { setPassword } from './passwords.js'
import { hasActiveAdmin } from './records.js'
import { insertUser } from './saveUser.js'
import { hashPassword } from './secrets.js'
import { startSession } from './sessions.js'

// Gives the set-up page's path with a fresh code, or null once there is an admin.
export const openSetup = (db) =>
  db.write(async (trx) =>
    (await hasActiveAdmin(trx)) ? null : issueCodePath(trx, 'setup')
  )

export async function completeSetup(db, input) {
  const { code, password, timeZone, plantName, ...identity } = input
  await checkCode(db, code, { isSetup: true })
  const passwordHash = await hashPassword(password)
  return db.write(async (trx) => {
    await redeemCode(trx, code, { isSetup: true })
    if (await hasActiveAdmin(trx)) throw refusal('code_invalid')
    await endCodes(trx, null)
    const admin = await insertUser(trx, null, { ...identity, role: 'admin' })
    await setPassword(trx, admin, passwordHash, { isStarting: false })
    await createPlant(trx, { name: plantName, timeZone })
    return startSession(trx, admin.id)
  })
}

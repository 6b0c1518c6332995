import { setTimeout as delay } from 'node:timers/promises'
import { attemptsAt, clearAllAttempts } from './attempts.js'
import { checkCode, endCodes, mailCode, redeemCode } from './oneTimeCodes.js'
import { findAccount } from './records.js'
import { hashPassword } from './secrets.js'
import { endSessions } from './sessions.js'

const MAX_RESET_MAILS = 5
const RESET_ANSWER_MS = 200

// Whoever knew the old password, or holds an old link, is out. An owner who
// was blocked for guessing at it may sign in at once.
export async function setPassword(trx, user, passwordHash, { isStarting }) {
  const { email } = await trx
    .updateTable('credentials')
    .set({ passwordHash, mustChangePassword: Number(isStarting) })
    .where('authUid', '=', user.authUid)
    .returning('email')
    .executeTakeFirstOrThrow()
  await endCodes(trx, user.authUid)
  await endSessions(trx, user.id)
  await clearAllAttempts(trx, email)
}

async function mailResetLink(trx, settings, email) {
  const isAllowed = await attemptsAt(email, 'reset', MAX_RESET_MAILS).take(trx)
  const account = await findAccount(trx, email)
  if (isAllowed && account?.active && settings.smtpUrl) {
    await mailCode(trx, settings, 'reset', account)
  }
}

// Says nothing of whether the address is registered, not even by the time that it takes.
export const requestReset = (db, settings, email) =>
  Promise.all([
    delay(RESET_ANSWER_MS),
    db.write((trx) => mailResetLink(trx, settings, email)),
  ])

export async function resetPassword(db, { code, password }) {
  await checkCode(db, code, { isSetup: false })
  const passwordHash = await hashPassword(password)
  await db.write(async (trx) => {
    const authUid = await redeemCode(trx, code, { isSetup: false })
    const user = await trx
      .selectFrom('users')
      .select(['id', 'authUid'])
      .where('authUid', '=', authUid)
      .executeTakeFirstOrThrow()
    await setPassword(trx, user, passwordHash, { isStarting: false })
  })
}

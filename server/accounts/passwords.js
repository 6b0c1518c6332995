import { refusal } from '#rules/errors.js'
import { identityKey } from '#rules/text.js'
import { clearAttempts, takeAttempt } from './attempts.js'
import { endCodes, mailCode, redeemCode } from './oneTimeCodes.js'
import { findAccount } from './records.js'
import { hashPassword, passwordMatches } from './secrets.js'
import { endSessions, startSession } from './sessions.js'

const MAX_RESET_MAILS = 5
const MAX_WRONG_PASSWORDS = 10

// Whoever knew the old password, or holds an old link, is out.
export async function setPassword(trx, user, passwordHash, { isStarting }) {
  await trx
    .updateTable('credentials')
    .set({ passwordHash, mustChangePassword: Number(isStarting) })
    .where('authUid', '=', user.authUid)
    .execute()
  await endCodes(trx, user.authUid)
  await endSessions(trx, user.id)
}

export async function changePassword(
  db,
  user,
  { currentPassword, newPassword }
) {
  const subject = ['password', user.id]
  const { passwordHash } = await db.write(async (trx) => {
    if (!(await takeAttempt(trx, subject, MAX_WRONG_PASSWORDS))) {
      throw refusal('too_many_requests')
    }
    return trx
      .selectFrom('credentials')
      .select('passwordHash')
      .where('authUid', '=', user.authUid)
      .executeTakeFirstOrThrow()
  })
  if (!(await passwordMatches(passwordHash, currentPassword))) {
    throw refusal('wrong_password', { field: 'currentPassword' })
  }
  if (newPassword === currentPassword) {
    throw refusal('same_password', { field: 'newPassword' })
  }
  const newHash = await hashPassword(newPassword)
  return db.write(async (trx) => {
    await clearAttempts(trx, subject)
    await setPassword(trx, user, newHash, { isStarting: false })
    return startSession(trx, user.id)
  })
}

// Says nothing of whether the address is registered.
export const requestReset = (db, settings, email) =>
  db.write(async (trx) => {
    const subject = ['reset', identityKey(email)]
    const isAllowed = await takeAttempt(trx, subject, MAX_RESET_MAILS)
    const account = await findAccount(trx, email)
    if (isAllowed && account?.active && settings.smtpUrl) {
      await mailCode(trx, settings, 'reset', account)
    }
  })

export async function resetPassword(db, { code, password }) {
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

import { refusal } from '#rules/errors.js'
import { identityKey } from '#rules/text.js'
import { clearAttempts, takeAttempt } from './attempts.js'
import { findAccount } from './records.js'
import { passwordMatches } from './secrets.js'
import { startSession } from './sessions.js'

const MAX_FAILURES = 10

export async function signIn(db, { email, password }, address) {
  const { passwordHash } = (await findAccount(db, email)) ?? {}
  const matches = await passwordMatches(passwordHash, password)
  const subject = ['sign-in', identityKey(email), address]

  // A failure is returned and not thrown, as its attempt has to be committed.
  const { failure, session } = await db.write(async (trx) => {
    if (!(await takeAttempt(trx, subject, MAX_FAILURES))) {
      return { failure: 'too_many_requests' }
    }
    const account = await findAccount(trx, email)
    if (!matches || account?.passwordHash !== passwordHash) {
      return { failure: 'sign_in_failed' }
    }
    await clearAttempts(trx, subject)
    if (!account.active) return { failure: 'not_registered' }
    return { session: await startSession(trx, account.id) }
  })
  if (failure) throw refusal(failure)
  return session
}

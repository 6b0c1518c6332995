import { normalizeIP } from '@fastify/rate-limit'
import { refusal } from '#rules/errors.js'
import { attemptsAt } from './attempts.js'
import { findAccount } from './records.js'
import { passwordMatches } from './secrets.js'
import { startSession } from './sessions.js'

const MAX_FAILURES = 10

export async function signIn(db, { email, password }, address = '') {
  // One IPv6 device has a whole /64 to choose from, so that counts as one address.
  const action = `sign in from ${normalizeIP(address)}`
  const attempts = attemptsAt(email, action, MAX_FAILURES)
  if (await attempts.areUsedUp(db)) throw refusal('too_many_requests')

  const { passwordHash } = (await findAccount(db, email)) ?? {}
  const matches = await passwordMatches(passwordHash, password)

  // A failure is returned and not thrown, as its attempt has to be committed.
  const { failure, session } = await db.write(async (trx) => {
    if (!(await attempts.take(trx))) {
      return { failure: 'too_many_requests' }
    }
    const account = await findAccount(trx, email)
    if (!matches || account?.passwordHash !== passwordHash) {
      return { failure: 'sign_in_failed' }
    }
    await attempts.clear(trx)
    if (!account.active) return { failure: 'not_registered' }
    return { session: await startSession(trx, account.id) }
  })
  if (failure) throw refusal(failure)
  return session
}

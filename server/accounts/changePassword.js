import { refusal } from '#rules/errors.js'
import { attemptsAt } from './attempts.js'
import { setPassword } from './passwords.js'
import { hashPassword, passwordMatches } from './secrets.js'
import { sessionByHash, startSession } from './sessions.js'

const MAX_WRONG_PASSWORDS = 10

const credentialOf = (db, { authUid }) =>
  db
    .selectFrom('credentials')
    .select(['email', 'passwordHash'])
    .where('authUid', '=', authUid)
    .executeTakeFirstOrThrow()

const wrongPassword = () =>
  refusal('wrong_password', { field: 'currentPassword' })

// While the passwords were hashed, a reset or an admin may have put this caller out.
async function refuseIfOvertaken(trx, user, checkedHash) {
  const { passwordHash } = await credentialOf(trx, user)
  if (passwordHash !== checkedHash) throw wrongPassword()
  const [session] = await sessionByHash(trx, user)
  if (!session) throw refusal('sign_in_needed')
  if (!session.active) throw refusal('not_registered')
}

export async function changePassword(
  db,
  user,
  { currentPassword, newPassword }
) {
  const { email, passwordHash } = await credentialOf(db, user)
  const attempts = attemptsAt(email, 'change password', MAX_WRONG_PASSWORDS)
  if (!(await db.write(attempts.take))) throw refusal('too_many_requests')
  if (!(await passwordMatches(passwordHash, currentPassword)))
    throw wrongPassword()
  if (newPassword.normalize() === currentPassword.normalize()) {
    throw refusal('same_password', { field: 'newPassword' })
  }
  const newHash = await hashPassword(newPassword)
  return db.write(async (trx) => {
    await refuseIfOvertaken(trx, user, passwordHash)
    await setPassword(trx, user, newHash, { isStarting: false })
    return startSession(trx, user.id)
  })
}

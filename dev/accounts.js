import { memoize } from 'es-toolkit'
import { setPassword } from '#server/accounts/passwords.js'
import { insertUser } from '#server/accounts/saveUser.js'
import { hashPassword } from '#server/accounts/secrets.js'

export const DEMO_PASSWORD = 'treadshift-demo'

const hashOnce = memoize(hashPassword)

// A user who can sign in at once, with no first password change.
export async function addReadyUser(db, admin, input, password = DEMO_PASSWORD) {
  const passwordHash = await hashOnce(password)
  return db.write(async (trx) => {
    const user = await insertUser(trx, admin, input)
    await setPassword(trx, user, passwordHash, { isStarting: false })
    return user
  })
}

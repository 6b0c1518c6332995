import { identityKey } from '#rules/text.js'
import { issueCodePath } from '../accounts/oneTimeCodes.js'
import { StartError } from '../settings.js'

// Gives `{ email, path }` of a reset link. A sole admin need not be named.
export const resetAdmin = (db, email) =>
  db.write(async (trx) => {
    const admins = await trx
      .selectFrom('users')
      .innerJoin('credentials', 'credentials.authUid', 'users.authUid')
      .select(['users.authUid', 'email', 'emailKey'])
      .where('role', '=', 'admin')
      .where('active', '=', 1)
      .orderBy('emailKey')
      .execute()
    if (admins.length === 0) {
      throw new StartError(
        'There is no admin yet. "treadshift serve" prints the set-up link.'
      )
    }
    const matches = admins.filter(
      ({ emailKey }) => !email || emailKey === identityKey(email)
    )
    if (matches.length !== 1) {
      const choices = admins.map((admin) => admin.email).join(', ')
      throw new StartError(`Name one of the active admins: ${choices}`)
    }
    const [admin] = matches
    return {
      email: admin.email,
      path: await issueCodePath(trx, 'reset', admin.authUid),
    }
  })

import { findUser } from '../accounts/records.js'

// Goes by the session, so that a sign-out which overtakes it leaves the endpoint cleared.
export async function savePushEndpoint(trx, user, { pushEndpoint }) {
  const owner = trx
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', user.tokenHash)
  await trx
    .updateTable('users')
    .set({ pushEndpoint })
    .where('id', '=', owner)
    .execute()
  return findUser(trx, user.id)
}

import { refusal } from '#rules/errors.js'
import { may } from '#rules/permissions.js'
import { findUser } from './records.js'

// A change to users may have waited for the very import that took its sender's role.
export async function refuseFormerAdmin(trx, { id }) {
  const user = await findUser(trx, id)
  if (!user.active || !may(user, 'plant.manage')) throw refusal('forbidden')
}

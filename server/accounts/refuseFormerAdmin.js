import { refusal } from '#rules/errors.js'
import { findUser } from './records.js'

// A change to users may have waited for the very import that took its sender's role.
export async function refuseFormerAdmin(trx, { id }) {
  const { role, active } = await findUser(trx, id)
  if (!active || role !== 'admin') throw refusal('forbidden')
}

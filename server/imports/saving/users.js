import { partition } from 'es-toolkit'
import { mailCode } from '../../accounts/oneTimeCodes.js'
import { findUsers } from '../../accounts/records.js'
import { asNewUsers, writeUsers } from '../../accounts/saveUser.js'

export async function saveUsers(trx, changes, { admin }) {
  const [updated, created] = partition(changes, ({ before }) => before)
  const added = await asNewUsers(
    trx,
    created.map(({ after }) => after)
  )
  await writeUsers(trx, admin, [
    ...updated,
    ...added.map((after) => ({ after })),
  ])
}

export const awaitsInvitation = (user) => user.active && !user.hasPassword

export async function inviteUsers(trx, ids, settings) {
  const users = (await findUsers(trx, ids)).filter(awaitsInvitation)
  await mailCode(trx, settings, 'invitation', ...users)
}

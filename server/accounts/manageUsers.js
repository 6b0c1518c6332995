import { found, refusal } from '#rules/errors.js'
import { recordAction } from '../audit/recordChange.js'
import { writeTo } from '../bulk/subjects.js'
import { mailCode } from './oneTimeCodes.js'
import { setPassword } from './passwords.js'
import { findUser } from './records.js'
import { refuseFormerAdmin } from './refuseFormerAdmin.js'
import { insertUser, updateUser } from './saveUser.js'
import { hashPassword } from './secrets.js'

export async function registerUser(
  db,
  settings,
  admin,
  { password, ...input }
) {
  const passwordHash = password && (await hashPassword(password))
  return writeTo(db, 'users', async (trx) => {
    await refuseFormerAdmin(trx, admin)
    const user = await insertUser(trx, admin, input)
    if (passwordHash) {
      await setPassword(trx, user, passwordHash, { isStarting: true })
    } else if (settings.smtpUrl) {
      await mailCode(trx, settings, 'invitation', user)
    }
    return findUser(trx, user.id)
  })
}

export async function changeUser(db, admin, id, { password, ...changes }) {
  const passwordHash = password && (await hashPassword(password))
  return writeTo(db, 'users', async (trx) => {
    await refuseFormerAdmin(trx, admin)
    const before = found(await findUser(trx, id))
    const user = await updateUser(trx, admin, before, changes)
    if (!passwordHash) return user
    await setPassword(trx, user, passwordHash, { isStarting: true })
    await recordAction(trx, admin, {
      kind: 'user',
      recordId: id,
      label: user.displayName,
      action: 'password_set',
    })
    return findUser(trx, id)
  })
}

export const inviteUser = (db, settings, id) =>
  db.write(async (trx) => {
    const user = found(await findUser(trx, id))
    if (!settings.smtpUrl) throw refusal('mail_not_set')
    if (!user.active) throw refusal('user_inactive')
    await mailCode(trx, settings, 'invitation', user)
  })

export const changeProfile = (db, { id }, changes) =>
  db.write(async (trx) => {
    await trx.updateTable('users').set(changes).where('id', '=', id).execute()
    trx.signal('access', [id])
    return findUser(trx, id)
  })

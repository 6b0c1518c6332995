import { partition } from 'es-toolkit'
import { pressEditProblem } from '#rules/presses.js'
import { findBladder } from '../../bladders/records.js'
import { insertBladders, updateBladders } from '../../bladders/saveBladder.js'
import { editPress } from '../../presses/editPress.js'
import { findPress } from '../../presses/records.js'

export async function saveBladders(trx, changes, { admin }) {
  const [updated, created] = partition(changes, ({ before }) => before)
  await updateBladders(trx, admin, updated)
  await insertBladders(
    trx,
    admin,
    created.map(({ after }) => after)
  )
}

export async function installBladders(trx, installs, { admin }) {
  for (const { pressId, bladderId } of installs) {
    const press = await findPress(trx, pressId)
    const edit = {
      status: press.status,
      updatedAt: Date.parse(press.updatedAt),
      bladderInId: bladderId,
    }
    // What the floor has done with either since is newer than the file.
    if (!pressEditProblem(press, edit, await findBladder(trx, bladderId)))
      await editPress(trx, admin, pressId, edit)
  }
}

import { partition } from 'es-toolkit'
import { pressEditProblem } from '#rules/presses.js'
import { recordAction } from '../../audit/recordChange.js'
import { findBladder } from '../../bladders/records.js'
import { insertBladders, updateBladders } from '../../bladders/saveBladder.js'
import { lastSwapAt } from '../../bladders/stints.js'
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

const auditSkipped = (trx, admin, press, bladder) =>
  recordAction(trx, admin, {
    kind: 'bladder',
    recordId: bladder.id,
    label: bladder.code,
    action: 'not_installed',
    changes: [{ field: 'pressCode', from: null, to: press.code }],
  })

// Each is dated `at`, so that it gets the cures that have come since.
export async function installBladders(trx, installs, { admin, at }) {
  for (const install of installs) {
    const press = await findPress(trx, install.pressId)
    const bladder = await findBladder(trx, install.bladderId)
    const edit = {
      status: press.status,
      updatedAt: Date.parse(press.updatedAt),
      bladderInId: bladder.id,
      changedAt: Math.max(at, await lastSwapAt(trx, install)),
    }
    // What has been done with either since is newer than the file.
    await (pressEditProblem(press, edit, bladder)
      ? auditSkipped(trx, admin, press, bladder)
      : editPress(trx, admin, press.id, edit))
  }
}

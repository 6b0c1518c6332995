import { untilSaved } from '../bulk/subjects.js'
import { writeBulk } from '../bulk/writeBulk.js'
import { FEW_ROWS, runTask } from '../tasks/runTask.js'
import { keepsMoreThan, updateLocation } from './locations.js'
import { resendParts } from './resendProducts.js'

export default async function change(db, { user, id, changes }) {
  let location
  await writeBulk(db, {
    subject: 'locations',
    parts: await resendParts(db, [id]),
    async accept(trx) {
      location = await updateLocation(trx, user, id, changes)
    },
  })
  return location
}

// A change reaches every product that is kept there.
export async function changeLocation(db, request) {
  await untilSaved(db, 'locations')
  return (await keepsMoreThan(db, request.id, FEW_ROWS))
    ? runTask(db, import.meta.url, request)
    : change(db, request)
}

import { FEW_ROWS, runTask } from '../tasks/runTask.js'
import { keepsMoreThan, updateLocation } from './locations.js'

export default function change(db, { user, id, changes }) {
  return db.writeStock((trx) => updateLocation(trx, user, id, changes))
}

// A change reaches every product that is kept there.
export const changeLocation = async (db, request) =>
  (await keepsMoreThan(db, request.id, FEW_ROWS))
    ? runTask(db, import.meta.url, request)
    : change(db, request)

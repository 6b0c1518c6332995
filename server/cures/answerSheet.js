import { findShift } from '../plant/shifts.js'
import { readSheet } from './readSheet.js'
import { saveSheet } from './saveSheet.js'

// Gives the shift's sheet, after saving the totals in `body` if there is one.
export default async function answerSheet(db, { params, user, body }) {
  const outdated =
    body &&
    (await db.write(async (trx) =>
      saveSheet(trx, user, await findShift(trx, params), body)
    ))
  return { ...(await readSheet(db, await findShift(db, params))), outdated }
}

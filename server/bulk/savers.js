import { raiseAlerts } from '../alerts/raiseAlert.js'
import { recordAction } from '../audit/recordChange.js'
import { settleLines } from '../counts/settleLines.js'
import { recordEntries } from '../cures/recordCures.js'
import { installBladders, saveBladders } from '../imports/saving/bladders.js'
import { importLocations, importProducts } from '../imports/saving/stock.js'
import { inviteUsers, saveUsers } from '../imports/saving/users.js'
import { savePresses } from '../presses/savePress.js'
import { postNewMovements } from '../stock/newMovements.js'
import { postEntries } from '../stock/postEntries.js'
import { resendChanged, resendProducts } from '../stock/resendProducts.js'

// Each is `(trx, rows, shared)`, and refuses nothing, whatever the floor has done
// since its rows were checked. A stored part can outlive its release, in a backup
// or after a crash, so each must go on reading what earlier releases stored.
const savers = {
  users: saveUsers,
  invitations: inviteUsers,
  presses: (trx, changes, { admin }) => savePresses(trx, admin, changes),
  bladders: saveBladders,
  installs: installBladders,
  locations: importLocations,
  products: importProducts,
  productsChanged: resendChanged,
  productsToResend: resendProducts,
  levels: (trx, entries) => postEntries(trx, entries),
  movements: postNewMovements,
  cures: recordEntries,
  countLines: settleLines,
  alerts: (trx, events, { type }) => raiseAlerts(trx, type, events),
  audit: (trx, [entry], { admin }) => recordAction(trx, admin, entry),
}

export const savePart = (trx, { saver, rows, shared }) =>
  savers[saver](trx, rows, shared)

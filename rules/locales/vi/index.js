import common from './common.js'
import accounts from './accounts.js'
import presses from './presses.js'
import issues from './issues.js'
import alerts from './alerts.js'
import cures from './cures.js'
import leave from './leave.js'
import stock from './stock.js'
import counts from './counts.js'
import dashboard from './dashboard.js'
import imports from './imports.js'
import operations from './operations.js'

export default [
  common,
  accounts,
  presses,
  issues,
  alerts,
  cures,
  leave,
  stock,
  counts,
  dashboard,
  imports,
  operations,
]

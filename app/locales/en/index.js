import common from './common.js'
import account from './account.js'
import presses from './presses.js'
import issues from './issues.js'
import cures from './cures.js'
import alerts from './alerts.js'
import leave from './leave.js'
import products from './products.js'
import counts from './counts.js'
import dashboard from './dashboard.js'

export default [
  common,
  account,
  presses,
  issues,
  cures,
  alerts,
  leave,
  products,
  counts,
  dashboard,
]

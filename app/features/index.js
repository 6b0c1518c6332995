import alerts from './alerts'
import counts from './counts'
import cures from './cures'
import dashboard from './dashboard'
import issues from './issues'
import leave from './leave'
import presses from './presses'
import products from './products'
import users from './users'

// A feature's index.js may give:
//   panes: what it shows in a tab, as { tab, name, component, Actions?, Badge? }.
//     Several panes of one tab become its segments.
//   routes: its screens, as { name, path, component, permission }.
//   outboxKinds: for each kind of queued write, { icon, describe, onDelivered, fix? }.
//   whileSignedIn(user): starts background work, and gives a function that stops it.
const features = [
  dashboard,
  presses,
  cures,
  issues,
  leave,
  products,
  counts,
  alerts,
  users,
]

const gather = (part) => features.flatMap((feature) => feature[part] ?? [])

export const featurePanes = gather('panes')
export const featureRoutes = gather('routes')
export const outboxKinds = Object.assign({}, ...gather('outboxKinds'))
export const signedInWork = gather('whileSignedIn')

export const roles = [
  'technician',
  'employee',
  'supervisor',
  'manager',
  'executive',
  'admin',
]

export const leadRoles = ['supervisor', 'manager']
const pressCrew = ['technician', ...leadRoles]
const floorStaff = ['employee', ...pressCrew]

// The one table behind the server's gates, the app's tabs and its buttons.
export const permissions = {
  'self.manage': roles,
  'plant.read': roles,
  'plant.manage': ['admin'],
  'users.read': ['admin'],
  'presses.read': roles,
  'presses.edit': pressCrew,
  'cures.record': pressCrew,
  'cures.feed': [],
  'issues.report': floorStaff,
  'issues.read': [...floorStaff, 'executive'],
  'issues.readAll': [...leadRoles, 'executive'],
  'issues.review': leadRoles,
  'alerts.read': [...floorStaff, 'executive'],
  'leave.send': floorStaff,
  'leave.receive': leadRoles,
  'stock.read': roles,
  'stock.ledger': ['admin'],
  'stock.feed': [],
  'counts.enter': floorStaff,
  'counts.read': [...floorStaff, 'executive'],
  'counts.export': [...leadRoles, 'executive'],
  'counts.manage': leadRoles,
  'dashboard.read': [...leadRoles, 'executive'],
  'handover.read': [...pressCrew, 'executive'],
}

export const keyScopes = {
  cures: ['cures.feed'],
  stock: ['stock.feed', 'stock.ledger'],
}

const tabPermissions = {
  Dashboard: 'dashboard.read',
  Work: 'issues.report',
  Inventory: 'counts.enter',
  Users: 'users.read',
  Alerts: 'alerts.read',
  Me: 'self.manage',
}

export const may = (user, permission) =>
  permissions[permission].includes(user.role)

export const keyMay = (apiKey, permission) =>
  apiKey.scopes.some((scope) => keyScopes[scope].includes(permission))

export const tabsFor = (user) =>
  Object.keys(tabPermissions).filter((tab) => may(user, tabPermissions[tab]))

export const canSupervise = (user) =>
  Boolean(user?.active) && leadRoles.includes(user.role)

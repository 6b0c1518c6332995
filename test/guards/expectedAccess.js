// Who may call what. Written by hand from the roles' jobs, and never from
// rules/permissions.js, so that a slip in either shows.
const admin = ['admin']
const leads = ['supervisor', 'manager']
const pressCrew = ['technician', ...leads]
const staff = ['employee', ...pressCrew]
const overseers = [...leads, 'executive']
const appUsers = [...staff, 'executive']
const users = [...appUsers, ...admin]

export const PUBLIC = 'public'

const fileKinds = [
  'users',
  'presses',
  'bladders',
  'products',
  'locations',
  'stock',
  'cures',
]

const groups = [
  [
    PUBLIC,
    `GET /health, GET /openapi.json, GET /plant-certificate,
    POST /auth/setup, POST /auth/login, POST /auth/forgot, POST /auth/reset`,
  ],
  [[...users, 'newcomer'], `POST /auth/password, POST /auth/logout, GET /me`],
  [
    users,
    `PATCH /me, GET /plant, GET /plant/shifts, GET /events, GET /tags,
    GET /presses, GET /presses/:id, GET /presses/:id/log, GET /presses/:id/last-size,
    GET /bladders, GET /bladders/due, GET /bladders/spares,
    GET /bladders/:id, GET /bladders/:id/history,
    GET /products, GET /products/:id, GET /products/:id/movements,
    GET /products/by-barcode/:code, GET /catalogue,
    GET /locations, GET /locations/:id`,
  ],
  [
    appUsers,
    `GET /issues, GET /issues/:id, GET /photos/:id, GET /bladders/:id/issues,
    GET /presses/:id/timeline, GET /presses/:id/open-issues,
    GET /alerts, GET /alerts/unread, POST /alerts/read, POST /alerts/:id/read,
    GET /me/alert-settings, PATCH /me/alert-settings, PUT /me/push-endpoint,
    GET /count-sessions, GET /count-sessions/:id, GET /count-sessions/:id/changes`,
  ],
  [
    staff,
    `POST /issues, POST /issues/:id/photos, POST /photos,
    POST /leave-messages, GET /leave-messages, GET /leave-messages/:id,
    POST /count-sessions/:id/lines, POST /count-sessions/:id/removals,
    POST /count-sessions/:id/submit`,
  ],
  [
    pressCrew,
    `PUT /presses/:id, GET /cure-sheets/:date/:shift,
    PUT /cure-sheets/:date/:shift, POST /cure-sheets/:date/:shift`,
  ],
  [
    leads,
    `POST /issues/:id/acknowledge, POST /issues/:id/resolve, POST /issues/:id/reject,
    POST /leave-messages/:id/read, POST /count-sessions, POST /count-sessions/:id/close,
    POST /count-sessions/:id/recount, POST /count-sessions/:id/discard`,
  ],
  [
    overseers,
    `GET /dashboard, GET /reports/output, GET /reports/downtime,
    GET /reports/bladder-life, GET /reports/issues,
    GET /exports/issues, GET /exports/counts`,
  ],
  [[...overseers, 'technician'], `GET /handover`],
  [
    admin,
    `GET /users, GET /users/:id, POST /users, PATCH /users/:id, POST /users/:id/invitation,
    GET /api-keys, POST /api-keys, DELETE /api-keys/:id,
    PATCH /plant, GET /audit-log, GET /overview, GET /phone-access,
    GET /presses/register, POST /presses, PATCH /presses/:id,
    POST /bladders, POST /bladders/batch, PATCH /bladders/:id,
    POST /bladders/:id/correct-count, POST /bladders/:id/scrap, POST /bladders/:id/undo-scrap,
    POST /products, PATCH /products/:id, POST /products/:id/adjustments,
    DELETE /products/:id/stock/:locationId, POST /locations, PATCH /locations/:id,
    GET /mail/health, POST /mail/test, GET /mail/failed,
    POST /mail/failed/:id/retry, DELETE /mail/failed/:id`,
  ],
  ...fileKinds.map((kind) => [
    admin,
    `POST /imports/${kind}, POST /imports/${kind}/preview,
    GET /imports/${kind}/template, GET /exports/${kind}`,
  ]),
  [['curesKey'], `POST /cures`],
  [['stockKey'], `POST /stock-movements`],
  [['stockKey', ...admin], `GET /stock-movements`],
]

export const expectedAccess = new Map(
  groups.flatMap(([callers, routes]) =>
    routes.split(/,\s+/).map((route) => [route, callers])
  )
)

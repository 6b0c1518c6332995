import multipart from '@fastify/multipart'
import accounts from './accounts/routes.js'
import alerts from './alerts/routes.js'
import audit from './audit/routes.js'
import bladders from './bladders/routes.js'
import counts from './counts/routes.js'
import cures from './cures/routes.js'
import dashboard from './dashboard/routes.js'
import events from './events/routes.js'
import imports from './imports/routes.js'
import issues from './issues/routes.js'
import keys from './keys/routes.js'
import leave from './leave/routes.js'
import mail from './mail/routes.js'
import operations from './operations/routes.js'
import overview from './overview/routes.js'
import photos from './photos/routes.js'
import plant from './plant/routes.js'
import presses from './presses/routes.js'
import stock from './stock/routes.js'
import { guardRoutes } from './http/access.js'
import { handleInStep } from './http/inStep.js'
import { leanAnswers } from './http/leanAnswers.js'
import { describeRoutes } from './http/openapi.js'
import { checkSchemas } from './http/schemas.js'

const subjects = [
  accounts,
  keys,
  plant,
  audit,
  presses,
  bladders,
  cures,
  issues,
  photos,
  alerts,
  events,
  mail,
  leave,
  stock,
  counts,
  dashboard,
  imports,
  overview,
  operations,
]

export async function api(app, { context }) {
  checkSchemas(app)
  handleInStep(app)
  guardRoutes(app, context)
  await leanAnswers(app)
  describeRoutes(app)
  app.register(multipart)
  for (const routes of subjects) app.register(routes, context)
}

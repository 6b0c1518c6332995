import { HOUR } from '#rules/time.js'
import { runRecurring } from '../tasks/recurring.js'
import authRoutes from './authRoutes.js'
import { pruneExpired } from './pruneExpired.js'
import userRoutes from './userRoutes.js'

export default async function accountRoutes(app, { db, settings }) {
  app.register(authRoutes, { db, settings })
  app.register(userRoutes, { db, settings })
  runRecurring(app, HOUR, () => pruneExpired(db))
}

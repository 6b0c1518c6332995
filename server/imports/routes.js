import exportRoutes from './exports/routes.js'
import importRoutes from './importRoutes.js'

export default async function fileRoutes(app, { db, settings }) {
  app.register(importRoutes, { db, settings })
  app.register(exportRoutes, { db })
}

import ledgerRoutes from './ledgerRoutes.js'
import locationRoutes from './locationRoutes.js'
import productRoutes from './productRoutes.js'

export default async function stockRoutes(app, { db }) {
  for (const routes of [productRoutes, locationRoutes, ledgerRoutes]) {
    app.register(routes, { db })
  }
}

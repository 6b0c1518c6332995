import catalogueRoutes from './catalogueRoutes.js'
import ledgerRoutes from './ledgerRoutes.js'
import locationRoutes from './locationRoutes.js'
import productRoutes from './productRoutes.js'

const groups = [productRoutes, locationRoutes, ledgerRoutes, catalogueRoutes]

export default async function stockRoutes(app, { db }) {
  for (const routes of groups) {
    app.register(routes, { db })
  }
}

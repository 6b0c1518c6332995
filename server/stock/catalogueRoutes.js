import { cataloguePageSchema, catalogueQuery } from '#rules/schemas/stock.js'
import { readCatalogue } from './catalogue.js'

export default async function catalogueRoutes(app, { db }) {
  app.get('/catalogue', {
    config: { permission: 'stock.read' },
    schema: {
      querystring: catalogueQuery,
      response: { 200: cataloguePageSchema },
    },
    handler: ({ query }) => readCatalogue(db, query),
  })
}

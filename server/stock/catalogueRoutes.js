import compress from '@fastify/compress'
import { cataloguePageSchema, catalogueQuery } from '#rules/schemas/stock.js'
import { readCatalogue } from './catalogue.js'

export default async function catalogueRoutes(app, { db }) {
  // A first sync is by far the most that a phone ever fetches.
  await app.register(compress, { encodings: ['gzip'] })

  app.get('/catalogue', {
    config: { permission: 'stock.read' },
    schema: {
      querystring: catalogueQuery,
      response: { 200: cataloguePageSchema },
    },
    handler: ({ query }) => readCatalogue(db, query),
  })
}

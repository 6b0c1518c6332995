import * as z from 'zod'
import { found, refusal } from '#rules/errors.js'
import { flag, idParams, pageOf, tableQuery } from '#rules/schemas/fields.js'
import {
  newProductInput,
  productChangeInput,
  productDetailSchema,
  productSchema,
} from '#rules/schemas/stock.js'
import { writeTo } from '../bulk/subjects.js'
import { created } from '../http/replies.js'
import { listProducts } from './listProducts.js'
import { findProduct, findScannedProduct } from './records.js'
import { insertProduct, updateProduct } from './saveProducts.js'
import { productSorts } from './sortProducts.js'

const sorts = Object.keys(productSorts)
const productQuery = tableQuery(sorts).extend({
  q: z.string().optional(),
  sort: z
    .enum(sorts)
    .optional()
    .describe('Without it, the best match comes first.'),
  low: flag.optional(),
  retired: flag.optional(),
})

export default async function productRoutes(app, { db }) {
  app.get('/products', {
    config: { permission: 'stock.read' },
    schema: {
      querystring: productQuery,
      response: { 200: pageOf(productSchema) },
    },
    handler: ({ query }) => listProducts(db, query),
  })

  app.get('/products/:id', {
    config: { permission: 'stock.read' },
    schema: { params: idParams, response: { 200: productDetailSchema } },
    handler: async ({ params }) => found(await findProduct(db, params.id)),
  })

  app.get('/products/by-barcode/:code', {
    config: { permission: 'stock.read' },
    schema: {
      params: z.object({ code: z.string() }),
      response: { 200: productDetailSchema },
    },
    async handler({ params }) {
      const product = await findScannedProduct(db, params.code)
      if (!product) throw refusal('product_not_found')
      return product
    },
  })

  app.post('/products', {
    config: { permission: 'plant.manage' },
    schema: { body: newProductInput, response: { 201: productDetailSchema } },
    handler: async ({ user, body }, reply) =>
      created(
        reply,
        await writeTo(db, 'products', (trx) => insertProduct(trx, user, body))
      ),
  })

  app.patch('/products/:id', {
    config: { permission: 'plant.manage' },
    schema: {
      params: idParams,
      body: productChangeInput,
      response: { 200: productDetailSchema },
    },
    handler: ({ user, params, body }) =>
      writeTo(db, 'products', (trx) =>
        updateProduct(trx, user, params.id, body)
      ),
  })
}

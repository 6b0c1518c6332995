import { isoTime } from '#rules/time.js'
import { newKey, openPlant } from './plant.js'

// A plant with a manager, an ERP key, one location, and one product with a minimum of 48.
export async function openStore(t, engine) {
  const plant = await openPlant(t, engine)
  const { admin } = plant
  const key = await newKey(admin, 'stock')
  const erp = plant.as(key)
  let serial = 0

  const addProduct = (fields) =>
    admin.ok.post('/products', {
      code: `CH-${++serial}`,
      name: 'Release agent',
      unit: 'L',
      minLevel: 48,
      ...fields,
    })
  const product = await addProduct()
  const location = await admin.ok.post('/locations', {
    code: 'CUR',
    name: 'Curing store',
  })
  const aMovement = (change, fields) => ({
    clientId: `m${++serial}`,
    productCode: product.code,
    locationCode: location.code,
    change,
    at: isoTime(Date.now()),
    ...fields,
  })

  return {
    ...plant,
    manager: await plant.addUser('manager'),
    erp,
    product,
    location,
    addProduct,
    aMovement,
    feed: (...items) => erp.ok.post('/stock-movements', { items }),
    detail: ({ id } = product) => admin.ok.get(`/products/${id}`),
  }
}

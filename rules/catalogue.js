import { sumBy } from 'es-toolkit/math'
import { fromThousandths, toThousandths } from './quantities.js'
import { isLow } from './stock.js'

// How many products a phone keeps for use with no connection.
export const CATALOGUE_LIMIT = 25_000

// Products travel to a phone, and are stored there, as rows with no field names.
const productFields = [
  'id',
  'code',
  'barcode',
  'name',
  'unit',
  'minLevel',
  'retired',
  'version',
]
const placeFields = ['locationId', 'locationCode', 'locationName']
const movementFields = ['kind', 'change', 'qty', 'at']

const rowOf = (fields, record) => fields.map((field) => record[field])

function recordOf(fields, row) {
  const record = {}
  fields.forEach((field, index) => (record[field] = row[index]))
  return record
}

export function packProducts(products) {
  const places = []
  const numbers = new Map()
  function numberOf(place) {
    if (!numbers.has(place.locationId)) {
      numbers.set(place.locationId, places.push(rowOf(placeFields, place)) - 1)
    }
    return numbers.get(place.locationId)
  }
  const rows = products.map((product) => {
    const { stock, lastMovement: last } = product
    return [
      rowOf(productFields, product),
      stock.map((level) => [numberOf(level), level.qty]),
      last && [numberOf(last), rowOf(movementFields, last)],
    ]
  })
  return { places, rows }
}

export function unpackProducts(packed) {
  const places = packed.places.map((row) => recordOf(placeFields, row))
  return packed.rows.map(([row, levels, last]) => {
    const product = recordOf(productFields, row)
    const stock = levels.map(([place, qty]) => ({
      ...places[place],
      qty,
      low: !product.retired && isLow(qty, product.minLevel),
    }))
    return Object.assign(product, {
      stock,
      onHand: fromThousandths(sumBy(stock, ({ qty }) => toThousandths(qty))),
      low: stock.some(({ low }) => low),
      lastMovement: last && {
        ...places[last[0]],
        ...recordOf(movementFields, last[1]),
      },
    })
  })
}

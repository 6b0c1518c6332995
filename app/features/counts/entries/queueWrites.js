import { randomUUID } from 'expo-crypto'
import { outbox } from '../../../services/outbox'

export const idsOf = (entries) => entries.map(({ clientId }) => clientId)

// `fields` are those of an entry. With the mode "remove", it takes the line out.
export function queueEntry(session, product, fields) {
  const { productId, productCode, productName, unit, expectedQty } = product
  const clientId = randomUUID()
  const route = fields.mode === 'remove' ? 'removals' : 'lines'
  return outbox().add({
    id: clientId,
    kind: 'countEntry',
    group: session.id,
    path: `/count-sessions/${session.id}/${route}`,
    body: { clientId, productId, ...fields },
    details: {
      locationName: session.locationName,
      product: { productId, productCode, productName, unit, expectedQty },
    },
  })
}

export const queueSubmit = ({ id, recounts, locationName }) =>
  outbox().add({
    id: `submit-${id}`,
    kind: 'countSubmit',
    group: id,
    goesLast: true,
    path: `/count-sessions/${id}/submit`,
    body: { recounts, withLines: false },
    details: { locationName },
  })

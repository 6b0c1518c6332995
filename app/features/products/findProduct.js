import { useConnection } from '../../contexts/connection'
import { ApiError, api } from '../../services/api'
import { catalogue } from './catalogue'

// Well past any barcode with its GS1 fields, and short enough for an address.
const MAX_SCAN_LENGTH = 300

function offlineMiss() {
  const { isWhole } = catalogue().status()
  return new ApiError({
    code: isWhole ? 'product_not_found' : 'product_not_on_phone',
  })
}

async function askServer(scan) {
  if (!useConnection.getState().isOnline) throw offlineMiss()
  const code = [...scan].slice(0, MAX_SCAN_LENGTH).join('')
  try {
    return await api.get(`/products/by-barcode/${encodeURIComponent(code)}`)
  } catch (error) {
    if (error.status === 404) throw new ApiError({ code: 'product_not_found' })
    throw error.code === 'connection_needed' ? offlineMiss() : error
  }
}

// The product of a scanned or typed code, with its stock. The phone's own copy
// answers first, so that a weak signal never holds up a scan.
export default async function findProduct(scan) {
  await catalogue().loaded
  const product = catalogue().byScan(scan) ?? (await askServer(scan))
  catalogue().noteUse(product)
  return product
}

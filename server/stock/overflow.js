import { refusal } from '#rules/errors.js'
import { MAX_QUANTITY, fromThousandths } from '#rules/quantities.js'

// The refusal of a level, in thousandths, if it is past the limit.
export const overflowOf = (qty, product, location) =>
  Math.abs(fromThousandths(qty)) > MAX_QUANTITY &&
  refusal('level_too_large', { params: { product, location } })

export function refuseOverflow(qty, productCode, locationCode) {
  const overflow = overflowOf(qty, productCode, locationCode)
  if (overflow) throw overflow
}

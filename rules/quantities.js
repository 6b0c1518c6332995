import * as z from 'zod'

export const MAX_QUANTITY = 999_999_999.999

// Quantities travel as numbers, and are stored and summed as whole thousandths.
export const toThousandths = (amount) => Math.round(amount * 1000) || 0
export const fromThousandths = (thousandths) =>
  thousandths == null ? null : thousandths / 1000

const quantityFrom = (least) =>
  z
    .number()
    .min(least)
    .max(MAX_QUANTITY)
    .refine(
      (amount) => fromThousandths(toThousandths(amount)) === amount,
      'too_many_decimals'
    )

export const quantity = quantityFrom(0)
export const signedQuantity = quantityFrom(-MAX_QUANTITY)

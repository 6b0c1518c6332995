export const MAX_QUANTITY = 999_999_999.999

// Quantities travel as numbers, and are stored and summed as whole thousandths.
export const toThousandths = (amount) => Math.round(amount * 1000) || 0
export const fromThousandths = (thousandths) =>
  thousandths == null ? null : thousandths / 1000

import { refusal } from '#rules/errors.js'
import { readTypedQuantity } from '#rules/typedQuantity.js'

// Reads a form's typed quantity, or throws what is wrong with that field.
export function quantityIn(values, field) {
  const { qty, problem } = readTypedQuantity(values[field], 'en')
  if (problem) throw refusal(problem, { field })
  return qty
}

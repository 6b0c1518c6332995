import { refusal } from '#rules/errors.js'

// Refuses a whole batch, and says which item is at fault by its place and its `names`.
export function itemRefusal({ code, field }, index, names) {
  const path = `items.${index}.${field}`
  const item = names.filter(Boolean).join(', ')
  const message = `${path} (${item}): ${refusal(code).message}`
  return refusal(code, { field: path, index, message })
}

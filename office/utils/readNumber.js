import { readTypedQuantity } from '#rules/typedQuantity.js'
import { t } from '../services/words.js'

// The words are English, but many an admin writes 1200 as "1.200".
const mayBeGrouped = /^\s*[1-9]\d{0,2}\.\d\d0\s*$/

const inPlainerWords = {
  quantity_missing: 'required',
  quantity_negative: 'too_low',
}

// Gives `{ number }`, or `{ message }` where the text has no one sure meaning.
export function readNumber(typed) {
  const { qty, problem } = mayBeGrouped.test(typed)
    ? { problem: 'quantity_grouped' }
    : readTypedQuantity(typed, 'en')
  if (!problem) return { number: qty }
  return {
    message: t(`errors.${inPlainerWords[problem] ?? problem}`, { limit: 0 }),
  }
}

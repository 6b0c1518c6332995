import { refusal } from '#rules/errors.js'

const MAX_DEPTH = 16
const MAX_LIST_LENGTH = 10_000
const MAX_VALUES = 200_000

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_MAP, CLOSE_MAP] =
  Buffer.from('"\\,[]{}')

const pastLimit = (code, limit) => refusal(code, { params: { limit } })

// Gives the refusal of a JSON text that is past a limit. It takes one pass and
// builds nothing, whereas parsing and checking such a text would stall the server.
export function excessIn(text) {
  const outerLengths = []
  let length = 1
  let values = 1
  let isInString = false
  for (let at = 0; at < text.length; at++) {
    const char = text.charCodeAt(at)
    if (isInString) {
      if (char === BACKSLASH) at++
      else if (char === QUOTE) isInString = false
    } else if (char === QUOTE) {
      isInString = true
    } else if (char === OPEN_LIST || char === OPEN_MAP) {
      if (outerLengths.push(length) > MAX_DEPTH)
        return pastLimit('too_deep', MAX_DEPTH)
      length = 1
      values++
    } else if (char === CLOSE_LIST || char === CLOSE_MAP) {
      length = outerLengths.pop()
    } else if (char === COMMA) {
      if (++length > MAX_LIST_LENGTH) return refusal('list_too_long')
      if (++values > MAX_VALUES) return pastLimit('too_many_values', MAX_VALUES)
    }
  }
  return null
}

import { Fault } from '../problems.js'

// 1,250 and 03/04/2027 each have two readings. `readingsOf(text)` gives them by
// style, with undefined for a style that the text does not fit.

// The styles that some cell of the file fits alone.
export function stylesShown(texts, readingsOf) {
  const shown = new Set()
  for (const text of texts) {
    const fitting = Object.entries(readingsOf(text)).filter(
      ([, value]) => value !== undefined
    )
    if (fitting.length === 1) shown.add(fitting[0][0])
  }
  return [...shown]
}

// `subject` is "number" or "date", and names the fault.
export function settleReading(readings, { chosen, shown }, subject) {
  const values = Object.values(readings).filter((value) => value !== undefined)
  if (values.length === 0) return new Fault(`not_a_${subject}`)
  if (chosen) return readings[chosen] ?? new Fault(`other_${subject}_style`)
  if (values.every((value) => value === values[0])) return values[0]
  return shown.length === 1
    ? readings[shown[0]]
    : new Fault(`ambiguous_${subject}`)
}

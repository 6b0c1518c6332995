// 205/55R16, 205/55 ZR 16, 205 55 16, 2055516 or 315/80R22.5, in folded text.
// The last choice is a size that is still being typed, such as 205/55r1.
const SIZE =
  /(^|\D)([1-4]\d[05])(?: ?[/-] ?| )?(\d[05]) ?(?:(?:z?rf?|[/-])? ?([12]\d(?:[.,]?5)?)(?!\d)|z?r(\d?)$)/g

// Folded text has no capitals, so no ordinary word can match part of a token.
const inCapitals = (digits) =>
  digits.replace(/\D/g, '').replace(/\d/g, (digit) => 'ABCDEFGHIJ'[digit])

// Each size in the text, with a token that is the same however it is written.
export const tyreSizesIn = (folded) =>
  [...folded.matchAll(SIZE)].map((match) => {
    const [whole, lead, width, aspect, rim, partOfRim] = match
    return {
      token: `S${inCapitals(width + aspect + (rim ?? partOfRim))}`,
      width,
      start: match.index + lead.length,
      end: match.index + whole.length,
    }
  })

// A token for each number in the text that could be a tyre's width.
export const widthTokensIn = (folded) =>
  (folded.match(/\d+/g) ?? [])
    .filter((number) => /^[1-4]\d[05]$/.test(number))
    .map((width) => `W${inCapitals(width)}`)

import { range, uniq } from 'es-toolkit'

// Keeps FTS5 from splitting at punctuation, and makes each letter one code unit.
const asToken = (word) =>
  word.replace(/[^A-Za-z\d]/gu, (sign) =>
    String.fromCharCode(0x80 + (sign.codePointAt(0) % 0xd000))
  )

// For an index that holds every piece of these `lengths` of every word, longest
// first. A search asks for at `most` so many, which start `step` letters apart.
export function gramsOf({ lengths, step, most }) {
  function toStore(text) {
    const grams = new Set()
    for (const token of uniq(text.split(/\s/)).map(asToken)) {
      for (const length of lengths) {
        for (let at = 0; at + length <= token.length; at++) {
          grams.add(token.slice(at, at + length))
        }
      }
    }
    return [...grams].join(' ')
  }

  // The longest pieces that cover the word, from its end, where codes differ most.
  function covering(word) {
    const token = asToken(word)
    const length = lengths.find((each) => each <= token.length)
    return [...range(token.length - length, 0, -step), 0].map((at) =>
      token.slice(at, at + length)
    )
  }

  return {
    toStore,
    toFind: (words) => uniq(words.flatMap(covering)).slice(0, most),
  }
}

export const ftsQueryOf = (grams) => grams.map((gram) => `"${gram}"`).join(' ')

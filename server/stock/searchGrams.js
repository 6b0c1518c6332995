import { range } from 'es-toolkit'

// SQLite's index holds every piece of these lengths of every word. Trigrams alone
// cannot find one or two letters, and so many products share each one that a rare
// word or a code would cost more with every product added.
const GRAM_LENGTHS = [5, 3, 2, 1]

// Keeps FTS5 from splitting at punctuation, and makes each letter one code unit.
const asToken = (word) =>
  word.replace(/[^A-Za-z\d]/gu, (sign) =>
    String.fromCharCode(0x80 + (sign.codePointAt(0) % 0xd000))
  )

export function gramsToStore(searchText) {
  const grams = new Set()
  for (const token of searchText.split(' ').map(asToken)) {
    for (const length of GRAM_LENGTHS) {
      for (let at = 0; at + length <= token.length; at++) {
        grams.add(token.slice(at, at + length))
      }
    }
  }
  return [...grams].join(' ')
}

// The longest pieces that cover the word, from its end, where codes differ most.
export function gramsToFind(word) {
  const token = asToken(word)
  const length = GRAM_LENGTHS.find((each) => each <= token.length)
  return [...range(token.length - length, 0, -3), 0].map((at) =>
    token.slice(at, at + length)
  )
}

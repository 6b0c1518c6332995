import { barcodeKey, scanKeys } from './barcodes.js'
import { foldText, identityKey, searchWords } from './text.js'
import { tyreSizesIn, widthTokensIn } from './tyreSizes.js'

const MAX_QUERY_LENGTH = 200
const NAME_KEY_LENGTH = 100

const cut = (text, length) =>
  text.length > length ? [...text].slice(0, length).join('') : text
const phraseOf = (text) => searchWords(text).join(' ')

// What is stored beside a product, on the server and on the phone, to find it.
export function searchKeys({ code, name, barcode }) {
  const [foldedCode, foldedName] = [phraseOf(code), phraseOf(name)]
  const sizes = [foldedCode, foldedName].flatMap(tyreSizesIn)
  return {
    codeKey: identityKey(code),
    barcodeKey: barcodeKey(barcode ?? '') || null,
    nameKey: cut(foldedName, NAME_KEY_LENGTH),
    searchText: [
      foldedCode,
      foldedName,
      foldText(barcode ?? ''),
      ...sizes.map(({ token }) => token),
      ...[foldedCode, foldedName].flatMap(widthTokensIn),
    ].join(' '),
  }
}

// Gives null for text with nothing to look for.
export function parseSearch(typed = '') {
  const text = cut(typed.trim(), MAX_QUERY_LENGTH)
  const phrase = phraseOf(text.replace(/\p{Cc}/gu, ' '))
  if (!phrase) return null
  const [size] = tyreSizesIn(phrase)
  const words = phrase.split(' ')
  // Else "205 55 16" would find every barcode that has those digits somewhere.
  const width = words.includes(size?.width) ? widthTokensIn(size.width) : []
  return {
    phrase,
    ...scanKeys(text),
    words: [...width, ...words],
    sizeWords: size && [
      size.token,
      ...searchWords(
        `${phrase.slice(0, size.start)} ${phrase.slice(size.end)}`
      ),
    ],
  }
}

const holdsAll = ({ searchText }, words) =>
  words.every((word) => searchText.includes(word))

// The ways to match, best first.
export const tiers = [
  'code',
  'barcode',
  'codeStart',
  'nameStart',
  'tyreSize',
  'words',
]

// The best way in which a product with its search keys matches, or null.
export function tierOf(product, search) {
  const { codeKey, sizeWords } = search
  if (product.codeKey === codeKey) return 'code'
  if (product.barcodeKey === search.barcodeKey) return 'barcode'
  if (codeKey && product.codeKey.startsWith(codeKey)) return 'codeStart'
  if (product.nameKey.startsWith(search.phrase)) return 'nameStart'
  if (sizeWords && holdsAll(product, sizeWords)) return 'tyreSize'
  return holdsAll(product, search.words) ? 'words' : null
}

const isEdge = (character = ' ') => !/[a-z\d]/.test(character)

// 2 for a whole word, 1 for the start of one, and 0 for its inside.
function wordScore(text, word) {
  let best = 0
  for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, at + 1)) {
    if (!isEdge(text[at - 1])) continue
    if (isEdge(text[at + word.length])) return 2
    best = 1
  }
  return best
}

function closeness(product, tier, search) {
  if (tier === 'codeStart') return 0
  return search.words.reduce(
    (score, word) => score + wordScore(product.searchText, word),
    Number(product.searchText.includes(search.phrase))
  )
}

// The products that match, best first. Equally good ones keep their order.
export function rankProducts(products, search) {
  const matches = []
  for (const product of products) {
    const tier = tierOf(product, search)
    if (!tier) continue
    const score = closeness(product, tier, search)
    matches.push({ product, place: tiers.indexOf(tier), score })
  }
  return matches
    .sort((a, b) => a.place - b.place || b.score - a.score)
    .map(({ product }) => product)
}

// Splits `text` into `{ text, marked }` parts, to show why it was found.
export function markMatches(text, search) {
  if (!search) return [{ text, marked: false }]
  const letters = text.match(/[^][\u0300-\u036f]*/gu) ?? []
  const foldedLetters = letters.map(foldText)
  const folded = foldedLetters.join('')
  const sizes = tyreSizesIn(folded).filter(
    ({ token }) => search.sizeWords && token.startsWith(search.sizeWords[0])
  )
  const words = sizes.length > 0 ? search.sizeWords : search.words
  const spans = words
    .map((word) => ({ start: folded.indexOf(word), length: word.length }))
    .filter(({ start }) => start >= 0)
    .map(({ start, length }) => ({ start, end: start + length }))
    .concat(sizes)

  const parts = []
  let at = 0
  letters.forEach((letter, index) => {
    const next = at + foldedLetters[index].length
    const marked = spans.some(({ start, end }) => at < end && next > start)
    if (parts.at(-1)?.marked === marked) parts.at(-1).text += letter
    else parts.push({ text: letter, marked })
    at = next
  })
  return parts
}

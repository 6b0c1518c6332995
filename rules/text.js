// Codes, e-mail addresses and employee numbers are unique by this key.
export const identityKey = (text) => text.trim().normalize('NFC').toLowerCase()

export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd')

export const searchWords = (query) =>
  foldText(query).split(/\s+/).filter(Boolean)

export const searchTextOf = (...texts) =>
  foldText(texts.filter(Boolean).join(' '))

export function matchesSearch(query, ...texts) {
  const haystack = searchTextOf(...texts)
  return searchWords(query).every((word) => haystack.includes(word))
}

// Each number gets its length in front, so that P-2 sorts before P-10 byte by byte.
export const naturalKey = (text) =>
  foldText(text).replace(
    /0*(\d+)/g,
    (_match, digits) => String(digits.length).padStart(3, '0') + digits
  )

export function compareNaturally(left, right) {
  const [a, b] = [naturalKey(left), naturalKey(right)]
  return Number(a > b) - Number(a < b)
}

const numberFormats = {}

export function numberText(value, language) {
  numberFormats[language] ??= new Intl.NumberFormat(language, {
    maximumFractionDigits: 3,
  })
  return numberFormats[language].format(value).replace('-', '−')
}

const EXCERPT_LENGTH = 140

export function excerptOf(text) {
  const letters = [...text.replace(/\s+/g, ' ')]
  const cut = letters.length > EXCERPT_LENGTH ? '…' : ''
  return letters.slice(0, EXCERPT_LENGTH).join('') + cut
}

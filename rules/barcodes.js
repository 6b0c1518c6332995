import { identityKey } from './text.js'

const GTIN = /^(\d{8}|\d{12,14})$/
// What some scanners put first to name the kind of symbol, such as ]C1.
const SYMBOLOGY = /^\][A-Za-z]\d(?=.)/
const PRINTED_GS1 = /\(01\) ?(\d{14})/
const GS1_LINK = /^https?:\/\/\S+\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i
// AI 01 comes first, after a separator, or after fields of a fixed length.
const SCANNED_GS1 = /(?:^|\p{Cc})(?:00\d{18}|1[1-7]\d{6})*01(\d{14})/u

export function checkDigit(digits) {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, place) => total + digit * (place % 2 ? 1 : 3), 0)
  return String((10 - (sum % 10)) % 10)
}

const checksOut = (gtin) => gtin.endsWith(checkDigit(gtin.slice(0, -1)))

function gtinIn(text) {
  const digits = text.replace(/ /g, '')
  if (GTIN.test(digits)) return digits
  const named = text.match(PRINTED_GS1) ?? text.match(GS1_LINK)
  if (named) return named[1]
  const scanned = text.match(SCANNED_GS1)?.[1]
  return scanned && checksOut(scanned) ? scanned : null
}

const payloadOf = (scan) => scan.trim().replace(SYMBOLOGY, '')
const textKey = (text) => identityKey(text.replace(/\p{Cc}/gu, ' '))

// The same for every form of one barcode.
export function barcodeKey(barcode) {
  const payload = payloadOf(barcode)
  return gtinIn(payload)?.padStart(14, '0') ?? textKey(payload)
}

// A scan is tried as a barcode, and then as a product code.
export const scanKeys = (scan) => ({
  barcodeKey: barcodeKey(scan),
  codeKey: textKey(payloadOf(scan)),
})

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

// A UPC-E is a UPC-A with a run of zeros left out. Its sixth digit says where.
const UPC_E_FORMS = [
  [/^0{7}(\d\d)(\d{3})([0-2])(\d)$/, '$1$3-0000-$2$4'],
  [/^0{7}(\d{3})(\d\d)3(\d)$/, '$1-00000-$2$3'],
  [/^0{7}(\d{4})(\d)4(\d)$/, '$1-00000-$2$3'],
  [/^0{7}(\d{5})([5-9])(\d)$/, '$1-0000-$2$3'],
]

function gtin14(gtin) {
  const padded = gtin.padStart(14, '0')
  const form = UPC_E_FORMS.find(([short]) => short.test(padded))
  const expanded = form && `000${padded.replace(...form).replace(/-/g, '')}`
  return expanded && checksOut(expanded) ? expanded : padded
}

const payloadOf = (scan) => scan.trim().replace(SYMBOLOGY, '')
const textKey = (text) => identityKey(text.replace(/\p{Cc}/gu, ' '))

// The same for every form of one barcode.
export function barcodeKey(barcode) {
  const payload = payloadOf(barcode)
  const gtin = gtinIn(payload)
  return gtin ? gtin14(gtin) : textKey(payload)
}

// A scan is tried as a barcode, and then as a product code.
export const scanKeys = (scan) => ({
  barcodeKey: barcodeKey(scan),
  codeKey: textKey(payloadOf(scan)),
})

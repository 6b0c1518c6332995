import { foldText } from '#rules/text.js'
import { Fault } from '../problems.js'

// A spreadsheet keeps 15 digits of a number.
const FIRST_INEXACT_NUMBER = 1e15
const shortenedNumber = /^\d([.,]\d+E\+?|E\+)\d{2,3}$/i

const yes = ['true', 'yes', 'y', '1', 'x', 'active', 'si', 'verdadero', 'co']
const no = ['false', 'no', 'n', '0', 'inactive', 'falso', 'khong']

// Padding from fixed-width exports, and unseen marks that come with pasted text.
const filler = /[\0\u200b\u200e\u200f\u202a-\u202e]/g

// Line breaks and no-break spaces become spaces, and accents join their letters.
export const tidyText = (text) =>
  /[^ -~]/.test(text)
    ? text
        .replace(filler, '')
        .replace(/[^\S ]+/g, ' ')
        .normalize('NFC')
        .trim()
    : text.trim()

export const readText = (cell) =>
  cell instanceof Date ? new Fault('turned_into_date') : String(cell)

export function readCode(cell) {
  const lostDigits =
    typeof cell === 'number'
      ? cell >= FIRST_INEXACT_NUMBER
      : shortenedNumber.test(cell)
  return lostDigits ? new Fault('lost_digits') : readText(cell)
}

export const readChoice = (cell) => foldText(String(cell))

export function readFlag(cell) {
  const word = readChoice(cell)
  if (yes.includes(word)) return true
  return no.includes(word) ? false : new Fault('not_yes_or_no')
}

import { Info } from 'luxon'
import { foldText } from '#rules/text.js'

const monthNames = ['en', 'es'].flatMap((locale) =>
  Info.months('long', { locale }).map(foldText)
)

const monthNamed = (word) =>
  (monthNames.findIndex((name) => name.startsWith(word)) % 12) + 1

function midnightOf(year, month, day) {
  if (!/^(\d\d){1,2}$/.test(year)) return undefined
  const date = new Date(Date.UTC(year.padStart(4, '20'), month - 1, day))
  const exists =
    date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day)
  return exists ? date.getTime() : undefined
}

const inEitherStyle = (midnight) => ({ dmy: midnight, mdy: midnight })

// A date's midnight in UTC, read with the day first and with the month first.
export function dateReadings(text) {
  const parts =
    text.match(/^(\d{4})(\d\d)(\d\d)$/)?.slice(1) ??
    foldText(text).match(/\d+|[a-z]{3,}/g)
  if (parts?.length !== 3) return {}
  const [first, second, third] = parts
  const monthOf = (part) => (/^\d/.test(part) ? part : monthNamed(part))
  if (/^\d{4}$/.test(first)) {
    return inEitherStyle(midnightOf(first, monthOf(second), third))
  }
  const dmy = midnightOf(third, monthOf(second), first)
  const mdy = midnightOf(third, monthOf(first), second)
  return /[a-z]/.test(first + second) ? inEitherStyle(dmy ?? mdy) : { dmy, mdy }
}

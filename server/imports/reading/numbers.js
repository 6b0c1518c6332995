import { Fault } from '../problems.js'
import { settleReading, stylesShown } from './styles.js'

// Groups of three digits, or India's groups of two before the last three.
const pattern = (decimal, group) =>
  new RegExp(
    `^(?<whole>\\d*|[1-9]\\d{0,2}(?<mark>[${group} '’])\\d{3}(?:\\k<mark>\\d{3})*` +
      `|[1-9]\\d?(?:,\\d\\d)+,\\d{3})` +
      `(?:[${decimal}](?<fraction>\\d*))?(?<exponent>e[+-]?\\d{1,2})?$`,
    'i'
  )
const [withPoint, withComma] = [pattern('.', ','), pattern(',', '.')]

function readingsOf(cell) {
  // Accounts put a negative in brackets, and some ERP reports put the minus last.
  const text = cell
    .normalize('NFKC')
    .replace('−', '-')
    .replace(/^\((.*)\)$/, '-$1')
  const digits = text.replace(/^[+-]|-$/, '')
  const sign = /^-|-$/.test(text) ? '-' : ''
  function read(style) {
    const {
      whole,
      fraction = '',
      exponent = '',
    } = digits.match(style)?.groups ?? {}
    if (whole || fraction) {
      return Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}${exponent}`)
    }
  }
  return { point: read(withPoint), comma: read(withComma) }
}

const isPlain = (text) => /^\d+$/.test(text)

// A formula leaves noise in the last digits, as in 0.30000000000000004.
const withoutNoise = (number) =>
  Number(Number(number.toFixed(9)).toPrecision(15)) + 0

// `cells` are all the file's numbers, which settle its style together.
export function numberReader(cells, { numberStyle, separator }) {
  const marked = cells.filter(
    (cell) => typeof cell === 'string' && !isPlain(cell)
  )
  const shown = stylesShown(marked, readingsOf)
  if (shown.length === 0 && separator === ',') shown.push('point')
  const style = { chosen: numberStyle, shown }

  return (cell) => {
    if (typeof cell === 'number') return withoutNoise(cell)
    if (typeof cell !== 'string') return new Fault('not_a_number')
    if (isPlain(cell)) return Number(cell)
    const value = settleReading(readingsOf(cell), style, 'number')
    return value instanceof Fault ? value : withoutNoise(value)
  }
}

import { MAX_QUANTITY } from './quantities.js'

export const decimalMarks = { en: '.', es: ',', vi: ',' }

const plainNumber = /^(\d*)(?:([.,])(\d*))?$/
const groupedNumber = /^\d{1,3}([.,\s']\d{3})+([.,]\d*)?$/
const oneGroup = /^[1-9]\d{0,2}[.,]\d{3}$/

// Gives `{ qty }`, or `{ problem }` with an error code. A point and a comma both
// mark decimals, except where the user's language could mean thousands by it.
export function readTypedQuantity(typed, language) {
  const text = typed.normalize('NFKC').trim()
  if (text === '') return { problem: 'quantity_missing' }
  if (/^[-−–]/.test(text)) return { problem: 'quantity_negative' }

  const [, whole, mark, decimals = ''] = plainNumber.exec(text) ?? []
  if (!whole && !decimals) {
    return {
      problem: groupedNumber.test(text) ? 'quantity_grouped' : 'not_a_number',
    }
  }
  if (mark !== decimalMarks[language] && oneGroup.test(text))
    return { problem: 'quantity_grouped' }
  if (decimals.length > 3) return { problem: 'too_many_decimals' }

  const qty = Number(`0${whole}.${decimals}`)
  return qty > MAX_QUANTITY ? { problem: 'quantity_too_large' } : { qty }
}

// A quantity as its user would type it.
export const typedQuantityOf = (qty, language) =>
  String(qty).replace('.', decimalMarks[language])

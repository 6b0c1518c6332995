import { totalOf } from '#rules/counts.js'
import { t } from '../../../contexts/language'
import { ask } from '../../../services/ask'
import { amountText } from '../../products/looks'
import { entriesText, isRecount } from '../looks'

const countedText = (line) =>
  t('counts.clash.counted', {
    name: line.productName,
    entries: entriesText(line),
  })

const keepAnswer = (line) => ({
  value: 'keep',
  kind: 'outline',
  label: t('counts.clash.keep', {
    amount: amountText(totalOf(line.entries), line),
  }),
})

// Gives "add", "replace", "keep", or nothing when the question is dismissed.
export function askAddOrReplace(session, line, qty) {
  const total = totalOf([...line.entries, { qty }])
  const add = {
    value: 'add',
    icon: 'add',
    label: t('counts.clash.add', { amount: amountText(total, line) }),
  }
  const replace = {
    value: 'replace',
    icon: 'swap-horizontal',
    label: t('counts.clash.replace', { amount: amountText(qty, line) }),
  }
  // A recount goes over the same goods again, and adding would double them.
  const [likely, other] = isRecount(session) ? [replace, add] : [add, replace]
  return ask({
    title: t('counts.clash.title'),
    message: [
      countedText(line),
      t('counts.clash.yours', { amount: amountText(qty, line) }),
    ],
    answers: [likely, { ...other, kind: 'outline' }, keepAnswer(line)],
  })
}

// Gives "remove", "keep" or nothing.
export const askToTakeOut = (line) =>
  ask({
    title: t('counts.takeOut.title'),
    message: [countedText(line), t('counts.takeOut.message')],
    answers: [
      { value: 'remove', kind: 'danger', label: t('counts.takeOut.action') },
      keepAnswer(line),
    ],
  })

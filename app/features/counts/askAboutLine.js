import { totalOf } from '#rules/counts.js'
import { t } from '../../contexts/language'
import { ask } from '../../services/ask'
import { amountText, entriesText } from './looks'

const countedText = (line) =>
  t('counts.clash.counted', {
    name: line.productName,
    entries: entriesText(line),
  })

const keepAnswer = (line) => ({
  value: 'keep',
  kind: 'link',
  label: t('counts.clash.keep', {
    amount: amountText(totalOf(line.entries), line),
  }),
})

// Gives "add", "replace", "keep", or nothing when the question is dismissed.
export const askAddOrReplace = (line, qty) =>
  ask({
    title: t('counts.clash.title'),
    message: `${countedText(line)}\n\n${t('counts.clash.yours', { amount: amountText(qty, line) })}`,
    answers: [
      {
        value: 'add',
        icon: 'add',
        label: t('counts.clash.add', {
          amount: amountText(totalOf([...line.entries, { qty }]), line),
        }),
      },
      {
        value: 'replace',
        icon: 'swap-horizontal',
        kind: 'outline',
        label: t('counts.clash.replace', { amount: amountText(qty, line) }),
      },
      keepAnswer(line),
    ],
  })

// Gives "remove", "keep" or nothing.
export const askToTakeOut = (line) =>
  ask({
    title: t('counts.takeOut.title'),
    message: `${countedText(line)}\n\n${t('counts.takeOut.message')}`,
    answers: [
      { value: 'remove', kind: 'danger', label: t('counts.takeOut.action') },
      keepAnswer(line),
    ],
  })

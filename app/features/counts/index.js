import { t } from '../../contexts/language'
import { toast } from '../../services/toast'
import { amountText } from '../products/looks'
import CountScreen from './CountScreen'
import { isClash, settleClash } from './entries/settleClash'
import CountListPane from './list/CountListPane'
import { keepPages } from './sheet/syncSheet'

function describeEntry({ body, details: { product, locationName } }) {
  const change =
    body.mode === 'remove'
      ? t('counts.takeOut.action')
      : amountText(body.countedQty, product)
  return {
    title: product.productName,
    caption: `${change} · ${t('counts.title', { locationName })}`,
  }
}

function keepEntry({ group, record }) {
  if (!record.late) return keepPages(group, [{ lines: [record] }])
  toast(t('counts.arrivedLate', record), 'error')
}

export default {
  panes: [{ tab: 'Inventory', name: 'counts', component: CountListPane }],
  routes: [
    {
      name: 'Count',
      path: 'counts/:id',
      component: CountScreen,
      permission: 'counts.read',
    },
  ],
  outboxKinds: {
    countEntry: {
      icon: 'clipboard-outline',
      describe: describeEntry,
      onDelivered: keepEntry,
      canFix: isClash,
      fix: settleClash,
    },
    countSubmit: {
      icon: 'send-outline',
      describe: ({ details }) => ({
        title: t('counts.submit.action'),
        caption: t('counts.submit.afterLines', details),
      }),
      onDelivered: ({ group, record }) =>
        keepPages(group, [{ session: record }]),
    },
  },
}

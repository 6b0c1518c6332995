import { may } from '#rules/permissions.js'
import FilterChips from '../../components/FilterChips'
import { t } from '../../contexts/language'
import { useUser } from '../../contexts/session'
import useUnreadAlerts from './useUnreadAlerts'

// A topic is offered to those who get its alerts, unless it is their only one.
const topicPermissions = {
  issues: 'presses.edit',
  presses: 'presses.edit',
  stock: 'counts.manage',
  leave: 'leave.receive',
}

export default function AlertFilters(props) {
  const user = useUser()
  const { count, countText } = useUnreadAlerts()
  const unread = t('alerts.unread')
  const options = [
    { value: null, label: t('alerts.all') },
    { value: 'unread', label: count > 0 ? `${unread} ${countText}` : unread },
    ...Object.keys(topicPermissions)
      .filter((topic) => may(user, topicPermissions[topic]))
      .map((topic) => ({ value: topic, label: t(`alerts.topics.${topic}`) })),
  ]
  return <FilterChips label={t('alerts.show')} options={options} {...props} />
}

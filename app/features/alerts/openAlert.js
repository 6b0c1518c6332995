import navigationRef from '../../navigation/navigationRef'
import { alertRoute } from './looks'
import { markRead } from './readMarks'

// A summary of several alerts has no record of its own, and opens the list.
export default function openAlert(alert) {
  const route = alertRoute(alert)
  if (route) navigationRef.navigate(route, { id: alert.refId })
  else navigationRef.navigate('Home', { pane: 'alerts' }, { pop: true })
  if (alert.id && !alert.read) markRead(alert)
}

import { StackActions } from '@react-navigation/native'
import navigationRef from '../../navigation/navigationRef'
import { alertRoute } from './looks'
import { markRead } from './readMarks'

// To navigate would reuse another record's screen, with what is typed there.
function openRecord(route, id) {
  const { name, params } = navigationRef.getCurrentRoute()
  if (name !== route || params.id !== id)
    navigationRef.dispatch(StackActions.push(route, { id }))
}

// A summary of several alerts has no record of its own, and opens the list.
export default function openAlert(alert) {
  const route = alertRoute(alert)
  if (route) openRecord(route, alert.refId)
  else navigationRef.navigate('Home', { pane: 'alerts' }, { pop: true })
  if (alert.id && !alert.read) markRead(alert)
}

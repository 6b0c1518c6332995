import { useConnection } from '../../contexts/connection'
import { useSession } from '../../contexts/session'
import navigationRef from '../../navigation/navigationRef'
import { onLiveEvent } from '../../services/liveEvents'
import {
  forgetLastTap,
  onNotificationTap,
} from '../../services/push/notifications'
import { stopAll } from '../../utils/stopAll'
import openAlert from './openAlert'

// Opens what a tapped notification is about, as soon as the screens are there.
// Gives a function that stops.
export default function openTappedAlerts(user) {
  let waiting = null

  function openWaiting() {
    const hasScreens =
      navigationRef.isReady() &&
      navigationRef.getRootState().routeNames.includes('Home')
    // The screens outlast an ended session by a moment.
    if (!waiting || !hasScreens || !useSession.getState().user) return
    const tapped = waiting
    waiting = null
    openAlert(tapped)
  }

  // The tap is kept until the server has taken the session. Should that have
  // ended while the app was closed, the tap is followed again after sign-in.
  return stopAll([
    onLiveEvent('connected', forgetLastTap),
    navigationRef.addListener('ready', openWaiting),
    navigationRef.addListener('state', openWaiting),
    onNotificationTap((tapped) => {
      if (useConnection.getState().isLive) forgetLastTap()
      if (tapped.userId === user.id) waiting = tapped
      openWaiting()
    }),
  ])
}

import { may } from '#rules/permissions.js'
import { useSession } from '../../contexts/session'
import { restoreLanguage } from '../../services/language'
import fetchMissedAlerts from '../../services/push/fetchMissedAlerts'
import { restoreSession } from '../../services/session'
import { announce } from './announce'

// The background task's work. The app itself may not have started.
export default async function catchUpOnAlerts() {
  if (!useSession.getState().user) await restoreLanguage().then(restoreSession)
  const { user } = useSession.getState()
  if (user && may(user, 'alerts.read'))
    await announce(await fetchMissedAlerts())
}

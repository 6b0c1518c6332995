import { may } from '#rules/permissions.js'
import { useSession } from '../../contexts/session'
import { api } from '../../services/api'
import pushChannel from '../../services/push/channel'
import { askPermission } from '../../services/push/notifications'
import { stopAll } from '../../utils/stopAll'
import { announce } from './announce'
import { markAlertStale } from './keepAnswersCurrent'
import { refreshPermission } from './useNotificationPermission'

// A sign-out on another phone clears the endpoint too, so it is checked each time that the user is read.
function keepEndpointSaved() {
  const { token } = useSession.getState()
  const registered = pushChannel.register()
  async function save() {
    const pushEndpoint = await registered
    const session = useSession.getState()
    if (session.token === token && session.user.pushEndpoint !== pushEndpoint)
      await api.put('/me/push-endpoint', { pushEndpoint })
  }
  const tryToSave = () => save().catch(() => {})
  tryToSave()
  return useSession.subscribe(tryToSave)
}

// Turns the PushChannel's messages into notifications. Gives a function that stops.
export default function receivePush(user) {
  if (!may(user, 'alerts.read')) return
  askPermission().then(refreshPermission)

  const arrived = []
  return stopAll([
    keepEndpointSaved(),
    pushChannel.onMessage((alert) => {
      markAlertStale(alert)
      // Those of one network read are announced together.
      if (arrived.push(alert) === 1)
        queueMicrotask(() => announce(arrived.splice(0)))
    }),
  ])
}

import { Platform } from 'react-native'
import { onLiveEvent } from '../liveEvents'
import { takeIfNew } from './alertCursor'
import { scheduleCatchUp } from './catchUpTask'

// The release's PushChannel, on the plant server's own event stream.
// metro.config.js can put another in its place.
//   register(): gives the endpoint that is saved to User.pushEndpoint.
//   onMessage(handler): calls it once with each new Alert. Gives a function that stops.
export default {
  async register() {
    await scheduleCatchUp()
    return `events:${Platform.OS}`
  },
  onMessage: (handler) =>
    onLiveEvent('alert', (alert) => takeIfNew(alert) && handler(alert)),
}

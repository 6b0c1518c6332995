import { runEventStream } from '../../services/eventStream'
import AlertsPane from './AlertsPane'
import MarkAllButton from './MarkAllButton'
import UnreadBadge from './UnreadBadge'
import keepAnswersCurrent from './keepAnswersCurrent'
import openTappedAlerts from './openTappedAlerts'
import { readMarkKind } from './readMarks'
import receivePush from './receivePush'

export default {
  panes: [
    {
      tab: 'Alerts',
      name: 'alerts',
      component: AlertsPane,
      Actions: MarkAllButton,
      Badge: UnreadBadge,
    },
  ],
  outboxKinds: { alertRead: readMarkKind },
  whileSignedIn: [
    keepAnswersCurrent,
    receivePush,
    openTappedAlerts,
    runEventStream,
  ],
}

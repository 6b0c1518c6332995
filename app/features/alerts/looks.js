import { alertText, alertTypes } from '#rules/alerts.js'
import { currentLanguage, t } from '../../contexts/language'
import {
  colors,
  pressStatusColors,
  severityColors,
  wearColors,
} from '../../styles/theme'
import { issueStatusLook } from '../issues/looks'

// For each type of alert: the screen that it opens, and its icon and colour.
const kinds = {
  issue_new: {
    route: 'Issue',
    look: ({ severity }) => ({
      icon: 'warning',
      color: severityColors[severity],
    }),
  },
  issue_escalated: {
    route: 'Issue',
    look: () => ({ icon: 'megaphone', color: colors.danger }),
  },
  issue_update: {
    route: 'Issue',
    look: ({ status }) => issueStatusLook(status),
  },
  press_down: {
    route: 'Press',
    look: ({ status }) => ({
      icon: status === 'down' ? 'alert-circle' : 'construct',
      color: pressStatusColors[status],
    }),
  },
  bladder_due: {
    route: 'Press',
    look: ({ wear }) => ({ icon: 'hourglass', color: wearColors[wear] }),
  },
  low_stock: {
    route: 'Product',
    look: () => ({ icon: 'cube', color: colors.amber }),
  },
  count_submitted: {
    route: 'Count',
    look: () => ({ icon: 'clipboard', color: colors.actionText }),
  },
  leave_message: {
    route: 'LeaveMessage',
    look: () => ({ icon: 'calendar', color: colors.info }),
  },
}

// The server may be newer than this app, and send a type that it does not know.
const plainLook = { icon: 'notifications', color: colors.info }

export const alertRoute = ({ type }) => kinds[type]?.route

export const alertLook = ({ type, params }) =>
  kinds[type]?.look(params) ?? plainLook

// Worded on the phone, so that stored alerts follow a change of language too.
export const alertWords = (alert) =>
  alertTypes[alert.type] ? alertText(t, alert, currentLanguage()) : alert

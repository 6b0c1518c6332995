import debounce from 'lodash.debounce'
import { alertTone } from '#rules/alerts.js'
import { SECOND } from '#rules/time.js'
import { t } from '../../contexts/language'
import {
  dismissAllNotifications,
  dismissNotification,
  showNotification,
} from '../../services/push/notifications'
import { wipeAtSignOut } from '../../services/session'
import { alertWords } from './looks'

// Alerts that come closer together than this are one burst.
const BURST_GAP = 3 * SECOND
const MOST_SHOWN_SINGLY = 3
const loudestFirst = ['urgent', 'normal', 'quiet']

let burst = []
let lastArrival = 0

// Where the system refuses, the Alerts tab still lists it.
const show = (notification) => showNotification(notification).catch(() => {})

function showSingly(alert) {
  const { id, seq, userId, type, refId } = alert
  const { title, body } = alertWords(alert)
  const data = { id, seq, userId, type, refId }
  return show({ id, title, body, tone: alertTone(alert), data })
}

const showSummary = debounce(
  (alerts) => {
    const ranked = loudestFirst.flatMap((tone) =>
      alerts.filter((alert) => alertTone(alert) === tone).reverse()
    )
    return show({
      id: `burst-${alerts[0].id}`,
      title: t('alerts.burst', { count: alerts.length }),
      body: ranked
        .slice(0, MOST_SHOWN_SINGLY)
        .map((alert) => alertWords(alert).title)
        .join('\n'),
      tone: alertTone(ranked[0]),
      data: { userId: alerts[0].userId },
    })
  },
  SECOND,
  { leading: true, maxWait: SECOND }
)

export function clearAnnouncements() {
  burst = []
  showSummary.cancel()
  return dismissAllNotifications()
}

wipeAtSignOut(clearAnnouncements)

// Raises a notification for each alert, or one summary for a burst. It never
// waits to see whether more follow, as Android stops timers in the background.
export async function announce(alerts) {
  const news = alerts.filter(
    ({ read, silenced, handled }) => !read && !silenced && !handled
  )
  if (news.length === 0) return
  const earlier = Date.now() - lastArrival < BURST_GAP ? burst : []
  burst = [...earlier, ...news]
  lastArrival = Date.now()

  if (burst.length <= MOST_SHOWN_SINGLY)
    return Promise.all(news.map(showSingly))
  if (earlier.length <= MOST_SHOWN_SINGLY)
    for (const { id } of earlier) dismissNotification(id)
  return showSummary(burst)
}

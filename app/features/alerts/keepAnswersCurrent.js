import debounce from 'lodash.debounce'
import { alertTypes } from '#rules/alerts.js'
import { may } from '#rules/permissions.js'
import { SECOND } from '#rules/time.js'
import { pagesQuery } from '../../hooks/usePages'
import { onLiveEvent } from '../../services/liveEvents'
import { queryClient, refresh } from '../../services/queryClient'
import { stopAll } from '../../utils/stopAll'

const pathsOfTopic = {
  issues: ['/issues', '/presses/'],
  presses: ['/presses/'],
  stock: ['/count-sessions'],
  leave: ['/leave-messages'],
}

const wholeList = pagesQuery('/alerts')

const stalePaths = new Set()

// A first read cannot be restarted, and may be older than the event.
const isFirstRead = ({ queryKey: [path], state }) =>
  !state.data && [...stalePaths].some((start) => path.startsWith(start))

const reload = debounce(
  () => {
    if (queryClient.isFetching({ predicate: isFirstRead })) return reload()
    refresh(...stalePaths)
    // Also while out of view, so that an alert which rang is there when the Wi-Fi has gone.
    if (stalePaths.has('/alerts'))
      queryClient.refetchQueries({
        queryKey: wholeList.queryKey,
        exact: true,
        type: 'inactive',
      })
    stalePaths.clear()
  },
  100,
  { maxWait: SECOND }
)

function markStale(...paths) {
  for (const path of paths) stalePaths.add(path)
  reload()
}

export const markAlertStale = ({ type }) =>
  markStale('/alerts', ...(pathsOfTopic[alertTypes[type]?.topic] ?? []))

// The list says who dealt with an alert, so it follows the records of those still open.
function noteChangeOf({ id }) {
  const isOpenAlert = ({ refId, handled }) => refId === id && !handled
  const isListed = queryClient
    .getQueriesData({ queryKey: ['/alerts'] })
    .some(([, list]) =>
      list?.pages.some(({ items }) => items.some(isOpenAlert))
    )
  if (isListed) markStale('/alerts')
}

// Reloads what the server's events have made stale, once for a whole burst of them.
export default function keepAnswersCurrent(user) {
  if (!may(user, 'alerts.read')) return
  queryClient.prefetchInfiniteQuery({ ...wholeList, gcTime: Infinity })

  // An edit may settle a press's alert. Cures, which come far more often, never do.
  const lastEdits = new Map()
  function notePress({ id, updatedAt }) {
    if (lastEdits.get(id) !== updatedAt) noteChangeOf({ id })
    lastEdits.set(id, updatedAt)
  }

  return stopAll([
    reload.cancel,
    () => stalePaths.clear(),
    onLiveEvent('connected', () =>
      markStale('/alerts', '/issues', '/leave-messages')
    ),
    onLiveEvent('issue', () => markStale('/alerts', ...pathsOfTopic.issues)),
    onLiveEvent('read', () => markStale('/alerts')),
    onLiveEvent('leave', () => markStale('/leave-messages')),
    onLiveEvent('count', noteChangeOf),
    onLiveEvent('press', notePress),
  ])
}

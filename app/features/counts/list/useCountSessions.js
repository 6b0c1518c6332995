import { runningStatuses } from '#rules/counts.js'
import { REFRESH_EVERY } from '../../../config/settings'
import usePages from '../../../hooks/usePages'

export const sessionFilters = {
  running: runningStatuses.join(),
  ended: 'closed,discarded',
}

export default function useCountSessions(filter) {
  return usePages(
    '/count-sessions',
    { status: sessionFilters[filter] },
    { refetchInterval: REFRESH_EVERY }
  )
}

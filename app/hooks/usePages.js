import { hashKey, useInfiniteQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useConnection } from '../contexts/connection'
import { useIsInView } from '../contexts/inView'
import { api } from '../services/api'
import { queryClient } from '../services/queryClient'
import { firstPagesOf } from '../services/storedAnswers'
import { withOutcome } from '../utils/withOutcome'

const joinPages = ({ pages }) => pages.flatMap((page) => page.items)

export const pagesQuery = (path, params) => ({
  queryKey: [path, params ?? {}, 'pages'],
  // The signal stops a refresh that a newer one has replaced from paging on.
  queryFn: (page) =>
    page.pageParam
      ? api.get(
          path,
          { ...params, after: page.pageParam },
          { signal: page.signal }
        )
      : api.get(path, params),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
})

// A refresh reads every page that a list holds, so the pages that its reader has
// left are let go. `filters` picks the lists: by default, those in view.
export function forgetLaterPages(filters = { type: 'active' }) {
  if (!useConnection.getState().isOnline) return
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll(filters)) {
    const data = firstPagesOf(state.data)
    if (data === state.data) continue
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt })
    if (state.fetchStatus === 'fetching')
      queryClient.refetchQueries({ queryKey, exact: true })
  }
}

// Reads a list a page at a time. `data` holds the items so far.
export default function usePages(path, params, options) {
  const query = pagesQuery(path, params)
  const hash = hashKey(query.queryKey)
  useEffect(
    () => () =>
      forgetLaterPages({ predicate: ({ queryHash }) => queryHash === hash }),
    [hash]
  )
  return withOutcome(
    useInfiniteQuery({
      ...query,
      select: joinPages,
      subscribed: useIsInView(),
      ...options,
    })
  )
}

import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { api } from '../services/api'

const joinPages = ({ pages }) => pages.flatMap((page) => page.items)

export const pagesQuery = (path, params) => ({
  queryKey: [path, params ?? {}, 'pages'],
  queryFn: ({ pageParam }) =>
    api.get(path, { ...params, after: pageParam ?? undefined }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
})

// Reads a list a page at a time. `data` holds the items so far.
export default function usePages(path, params, options) {
  return useInfiniteQuery({
    ...pagesQuery(path, params),
    select: joinPages,
    subscribed: useIsFocused(),
    ...options,
  })
}

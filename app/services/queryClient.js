import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core'
import { QueryClient } from '@tanstack/react-query'
import { DAY } from '#rules/time.js'
import { appVersion } from '../config/settings'
import { api } from './api'
import { CACHE_PREFIX, cacheStorage } from './cacheStorage'

const persister = createQueryPersister({
  storage: cacheStorage,
  prefix: `${CACHE_PREFIX}query`,
  maxAge: 30 * DAY,
  buster: appVersion,
})

// A query's key is `[path, params]`. Each answer is stored, to be shown offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      queryFn: ({ queryKey: [path, params] }) => api.get(path, params),
      persister: persister.persisterFn,
      // The phone's own idea of "offline" is wrong on Wi-Fi with no internet.
      networkMode: 'always',
      retry: false,
    },
    mutations: { networkMode: 'always' },
  },
})

// Reloads every answer whose path starts with one of `paths`.
export const refresh = (...paths) =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey: [path] }) =>
      paths.some((start) => path.startsWith(start)),
  })

export const storeAnswer = (queryKey) =>
  persister.persistQueryByKey(queryKey, queryClient)

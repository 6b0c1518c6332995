import { QueryClient } from '@tanstack/react-query'
import { api } from './api'
import { persister } from './storedAnswers'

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

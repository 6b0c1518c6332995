import { QueryClient } from '@tanstack/react-query'
import { api } from './api.js'
import { onTokenChange } from './token.js'

// A query's key is `[path, params]`.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      queryFn: ({ queryKey: [path, params] }) => api.get(path, { params }),
      networkMode: 'always',
      retry: false,
    },
    mutations: { networkMode: 'always' },
  },
})

onTokenChange(() => queryClient.clear())

import axios from 'axios'
import { readToken, setToken } from './token.js'
import { t } from './words.js'

// Gives an answer's body, or throws the server's error with its `code`, `message` and `fields`.
export const api = axios.create({ baseURL: '/api' })

api.interceptors.request.use((request) => {
  const token = readToken()
  if (token) request.headers.Authorization ??= `Bearer ${token}`
  request.data ??= request.method === 'post' ? {} : undefined
  return request
})

api.interceptors.response.use(
  (response) => response.data,
  ({ response }) => {
    if ([401, 403].includes(response?.status) && readToken()) setToken(null)
    const body = response?.data?.error ?? {
      code: 'connection_needed',
      message: t('common.unreachable'),
    }
    throw Object.assign(new Error(), body)
  }
)

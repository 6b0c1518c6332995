import { may } from '#rules/permissions.js'
import { api } from './api.js'
import { readToken, setToken } from './token.js'
import { t } from './words.js'

const endOnServer = (token) =>
  api
    .post('/auth/logout', {}, { headers: { Authorization: `Bearer ${token}` } })
    .catch(() => {})

export async function signIn(credentials) {
  const { token, user } = await api.post('/auth/login', credentials)
  if (may(user, 'plant.manage')) return setToken(token)
  await endOnServer(token)
  throw new Error(t('access.adminsOnly'))
}

export function signOut() {
  endOnServer(readToken())
  setToken(null)
}

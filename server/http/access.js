import { refusal } from '#rules/errors.js'
import { keyMay, may, permissions } from '#rules/permissions.js'
import { userOfToken } from '../accounts/sessions.js'
import { apiKeyOf, looksLikeApiKey } from '../keys/apiKeys.js'

function checkUser(user, { permission, withStartingPassword }) {
  if (!user) throw refusal('sign_in_needed')
  if (!user.active) throw refusal('not_registered')
  if (user.mustChangePassword && !withStartingPassword) {
    throw refusal('password_change_required')
  }
  if (!may(user, permission)) throw refusal('forbidden')
  return user
}

function checkKey(apiKey, { permission }) {
  if (!apiKey) throw refusal('sign_in_needed')
  if (!keyMay(apiKey, permission)) throw refusal('forbidden')
  return apiKey
}

// Sets `request.user` or `request.apiKey`, before any body is read.
export function guardRoutes(app, { db }) {
  app.decorateRequest('user', null)
  app.decorateRequest('apiKey', null)

  app.addHook('onRoute', ({ method, url, config }) => {
    const permission = config?.permission
    if (permission !== 'public' && !permissions[permission]) {
      throw new Error(`${method} ${url} declares no known permission`)
    }
  })

  // Brings an unknown address under the hook below, which refuses it unread.
  app.setNotFoundHandler(() => {})

  app.addHook('onRequest', async (request, reply) => {
    // Phones are shared: the next person must find nothing in the browser's cache.
    reply.header('cache-control', 'no-store')
    if (request.is404) throw refusal('not_found')
    const { config } = request.routeOptions
    if (config.permission === 'public') return
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
    if (!token) throw refusal('sign_in_needed')
    if (looksLikeApiKey(token)) {
      request.apiKey = checkKey(await apiKeyOf(db, token), config)
    } else {
      request.user = checkUser(await userOfToken(db, token), config)
    }
  })
}

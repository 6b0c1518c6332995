import { clientOf } from './client.js'

// The client of client.js, over a real connection. `options` go to `fetch`.
export function clientAt(origin, token, options) {
  async function inject({ method, url, payload, headers }) {
    const isJson = payload !== undefined && !(payload instanceof FormData)
    const response = await fetch(origin + url, {
      ...options,
      method: method.toUpperCase(),
      headers: {
        ...headers,
        ...options?.headers,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(payload) : payload,
    })
    const rawPayload = Buffer.from(await response.arrayBuffer())
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload,
      json: () => JSON.parse(rawPayload),
    }
  }
  return clientOf({ inject }, token)
}

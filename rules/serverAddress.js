const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/
const ADDRESS =
  /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/

// Reads an address as people type or paste it. Gives `{ url }` or `{ problem }`.
export function readServerAddress(typed, { allowPlainHttp = false } = {}) {
  const match = ADDRESS.exec(typed.trim().toLowerCase())
  if (!match) return { problem: 'not_an_address' }
  const [, scheme = 'https', host, port = ''] = match
  if (scheme === 'http' && !allowPlainHttp && !LOOPBACK.test(host)) {
    return { problem: 'https_required' }
  }
  return { url: `${scheme}://${host}${port}` }
}

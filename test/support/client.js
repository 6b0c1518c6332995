import assert from 'node:assert/strict'

// Calls the API of `app` in process. `get`, `post`, `put`, `patch` and `delete`
// give `{ status, body }`; the same under `ok` insist on success and give the body.
export function clientOf(app, token) {
  async function send(method, path, payload) {
    const headers = token ? { authorization: `Bearer ${token}` } : {}
    const answer = await app.inject({
      method,
      // A photo's address already has the prefix.
      url: path.startsWith('/api/') ? path : `/api${path}`,
      payload,
      headers,
    })
    const isJson =
      answer.headers['content-type']?.startsWith('application/json')
    return {
      status: answer.statusCode,
      headers: answer.headers,
      body: isJson ? answer.json() : answer.rawPayload,
    }
  }

  const client = { token, ok: {} }
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    client[method] = (path, payload) => send(method, path, payload)
    client.ok[method] = async (path, payload) => {
      const { status, body } = await send(method, path, payload)
      if (status >= 300)
        assert.fail(`${method} ${path}: ${status} ${JSON.stringify(body)}`)
      return body
    }
  }
  return client
}

export function assertRefused({ status, body }, expectedStatus, code, field) {
  assert.deepEqual(
    [status, body.error?.code],
    [expectedStatus, code],
    JSON.stringify(body)
  )
  if (field)
    assert.ok(
      body.error.fields?.[field],
      `${field} is not named in ${JSON.stringify(body)}`
    )
}

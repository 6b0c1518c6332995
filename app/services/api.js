import axios from 'axios'
import { REQUEST_TIMEOUT } from '../config/settings'
import { useConnection } from '../contexts/connection'
import { endSession, useSession } from '../contexts/session'
import { heldAnswers, holdAnswer } from './heldAnswers'

const NOT_MODIFIED = 304

// Carries the server's error body. With no `status`, the server was not reached.
export class ApiError extends Error {
  constructor(body, status) {
    super(body.message ?? body.code)
    Object.assign(this, body, { status })
  }
}

const unreachable = () => new ApiError({ code: 'connection_needed' })

function noteOnline(isOnline) {
  if (useConnection.getState().isOnline !== isOnline)
    useConnection.setState({ isOnline })
}

function heed({ status, code }) {
  if (status === 401 || status === 403) endSession(code)
  if (code === 'password_change_required') {
    useSession.setState(({ user }) => ({
      user: { ...user, mustChangePassword: true },
    }))
  }
}

const textOf = (blob) =>
  new Promise((resolve) => {
    const reader = new FileReader()
    reader.onloadend = () => resolve(reader.result)
    reader.readAsText(blob)
  })

// Whoever asks for a photo gets the refusal as a Blob too.
const errorBodyOf = async ({ data } = {}) =>
  (data instanceof Blob ? JSON.parse(await textOf(data)) : data)?.error

async function request(config) {
  const { serverUrl, token } = useSession.getState()
  const isSameSession = () => useSession.getState().token === token
  const readAddress = !config.method && axios.getUri(config)
  const held = readAddress && heldAnswers.get(readAddress)
  const isUnchanged = (status) => held && status === NOT_MODIFIED
  let response
  try {
    response = await axios.request({
      baseURL: `${serverUrl}/api`,
      timeout: REQUEST_TIMEOUT,
      validateStatus: (status) =>
        (status >= 200 && status < 300) || isUnchanged(status),
      ...config,
      headers: {
        ...config.headers,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(held && { 'If-None-Match': held.etag }),
      },
    })
  } catch (failure) {
    if (axios.isCancel(failure)) throw failure
    // A proxy's or a Wi-Fi portal's error page is not our server's answer.
    const body = await errorBodyOf(failure.response).catch(() => null)
    noteOnline(Boolean(body?.code))
    if (!body?.code) throw unreachable()
    const error = new ApiError(body, failure.response.status)
    if (token && isSameSession()) heed(error)
    throw error
  }
  const isOurs = !response.headers['content-type']?.includes('text/html')
  noteOnline(isOurs)
  // An answer that outlives its session must not reach the next user's cache.
  if (!isOurs || !isSameSession()) throw unreachable()
  if (isUnchanged(response.status)) return JSON.parse(held.text)
  if (readAddress) holdAnswer(readAddress, response)
  return response.data
}

export const api = {
  get: (url, params, config) => request({ url, params, ...config }),
  post: (url, data = {}, config) =>
    request({ method: 'post', url, data, ...config }),
  put: (url, data) => request({ method: 'put', url, data }),
  patch: (url, data) => request({ method: 'patch', url, data }),
  delete: (url) => request({ method: 'delete', url }),
}

import { createParser } from 'eventsource-parser'
import { fetch } from 'expo/fetch'
import { HEARTBEAT_EVERY } from '#rules/alerts.js'
import { SECOND } from '#rules/time.js'
import { useConnection } from '../contexts/connection'
import { useSession } from '../contexts/session'
import { emitLiveEvent } from './liveEvents'
import { onReturnToApp } from './onReturnToApp'
import { moveAlertCursor, readAlertCursor } from './push/alertCursor'
import { probeServer } from './watchConnection'

// A phone that walks out of Wi-Fi gets no error, only silence.
const LONGEST_SILENCE = 2.5 * HEARTBEAT_EVERY

// Short, as an alert may be waiting, and uneven, so that a plant's phones do not all return together.
const pauseAfter = (failures) =>
  Math.min(failures, 8) * SECOND * (0.25 + Math.random())

const setLive = (isLive) => useConnection.setState({ isLive })

// On iOS, a stream that breaks before its first read neither ends nor heeds an abort.
const untilAborted = (signal) =>
  new Promise((resolve) => signal.addEventListener('abort', resolve))

async function readEvents({ serverUrl, token }, signal, onHeard) {
  const cursor = await readAlertCursor()
  const response = await fetch(`${serverUrl}/api/events`, {
    signal,
    headers: {
      Accept: 'text/event-stream',
      Authorization: `Bearer ${token}`,
      ...(cursor !== null && { 'Last-Event-ID': String(cursor) }),
    },
  })
  if (!response.ok) return

  const parser = createParser({
    onEvent({ event, id, data }) {
      if (event !== 'ready') return emitLiveEvent(event, JSON.parse(data))
      if (Number(id) !== cursor) moveAlertCursor(Number(id))
      setLive(true)
      emitLiveEvent('connected')
    },
  })
  const reader = response.body.getReader()
  const decoder = new TextDecoder()
  for (;;) {
    const { done, value } = await reader.read()
    if (done || useSession.getState().token !== token) return
    onHeard()
    parser.feed(decoder.decode(value, { stream: true }))
  }
}

// Keeps GET /events open for the signed-in user, and feeds liveEvents.
// Gives a function that stops it.
export function runEventStream() {
  const session = useSession.getState()
  let connection = null
  let timer
  let failures = 0
  let lastHeardAt = 0
  let isStopped = false

  function expectWord() {
    lastHeardAt = Date.now()
    clearTimeout(timer)
    timer = setTimeout(() => connection?.abort(), LONGEST_SILENCE)
  }

  async function connect() {
    if (connection || isStopped) return
    connection = new AbortController()
    const { signal } = connection
    expectWord()
    // Whatever the cause, the answer is to ask the server and to try again.
    await Promise.race([
      readEvents(session, signal, expectWord).catch(() => {}),
      untilAborted(signal),
    ])
    connection.abort()
    connection = null
    clearTimeout(timer)
    if (isStopped) return
    failures = useConnection.getState().isLive ? 1 : failures + 1
    setLive(false)
    probeServer()
    timer = setTimeout(connect, pauseAfter(failures))
  }

  const stopWaking = onReturnToApp(() => {
    // Timers stand still while the app is suspended.
    if (Date.now() - lastHeardAt > LONGEST_SILENCE) connection?.abort()
    connect()
  })
  const stopWatching = useConnection.subscribe(({ isOnline }, before) => {
    if (isOnline && !before.isOnline) connect()
    if (!isOnline && before.isOnline) connection?.abort()
  })
  connect()

  return () => {
    isStopped = true
    stopWaking()
    stopWatching()
    clearTimeout(timer)
    connection?.abort()
    setLive(false)
  }
}

import { once } from 'node:events'
import { get } from 'node:http'
import { createParser } from 'eventsource-parser'
import { eventually } from './eventually.js'

// Listens to GET /events over a real socket until the test `t` ends.
export async function openEventStream(
  t,
  origin,
  { token },
  { lastEventId, onEvent } = {}
) {
  const request = get(`${origin}/api/events`, {
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      ...(lastEventId !== undefined && { 'last-event-id': lastEventId }),
    },
  })
  t.after(() => request.destroy())
  const [response] = await once(request, 'response')
  const events = []
  const stream = {
    response,
    hasEnded: false,
    heard: (name) =>
      events
        .filter(({ event }) => event === name)
        .map(({ data }) => JSON.parse(data)),
    // Waits for `count` events of that name, and gives the data of all so far.
    async hear(name, count = 1) {
      await eventually(() => stream.heard(name).length >= count)
      return stream.heard(name)
    },
  }
  const parser = createParser({
    onEvent(event) {
      events.push(event)
      stream.lastEventId = event.id ?? stream.lastEventId
      onEvent?.(event)
    },
  })
  // A stream that is cut off ends like any other.
  request.on('error', () => {})
  response.setEncoding('utf8').on('data', parser.feed)
  response.on('close', () => (stream.hasEnded = true))
  await stream.hear('ready')
  return stream
}

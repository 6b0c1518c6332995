import * as z from 'zod'
import { HEARTBEAT_EVERY } from '#rules/alerts.js'
import { refusal } from '#rules/errors.js'
import { seqInput } from '#rules/schemas/alerts.js'
import { runRecurring } from '../tasks/recurring.js'
import { createHub } from './hub.js'

const MAX_STREAMS_PER_USER = 100

const streamHeaders = {
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-store, no-transform',
  // Or nginx would hold events back until its buffer is full.
  'x-accel-buffering': 'no',
  connection: 'close',
}

// Runs `work(ids)` once at a time. Ids that arrive meanwhile share its next run.
function gathering(work, onFailure) {
  let waiting = null
  let latest = Promise.resolve()
  function run() {
    const ids = [...waiting]
    waiting = null
    return work(ids)
  }
  return (ids) => {
    if (!waiting) latest = latest.then(run).catch(onFailure)
    waiting ??= new Set()
    for (const id of ids) waiting.add(id)
  }
}

export default async function eventRoutes(app, { db }) {
  const hub = createHub(db)

  // A stream that may have lost an event must not stay open as if it were whole.
  function startOver(error) {
    app.log.error(error)
    hub.endAll()
  }
  for (const [topic, relay] of Object.entries(hub.relays)) {
    db.signals.on(topic, gathering(relay, startOver))
  }
  runRecurring(app, HEARTBEAT_EVERY, hub.beat)
  app.addHook('preClose', async () => hub.close())

  app.get('/events', {
    config: { permission: 'presses.read' },
    exposeHeadRoute: false,
    schema: {
      summary:
        'Server-sent events: ready, alert, press, issue, count, read and leave',
      headers: z.looseObject({ 'last-event-id': seqInput.optional() }),
    },
    async handler({ user, headers, log, socket }, reply) {
      if (hub.streamsOf(user.id) >= MAX_STREAMS_PER_USER) {
        throw refusal('too_many_streams', {
          params: { limit: MAX_STREAMS_PER_USER },
        })
      }
      const response = reply.hijack().raw
      if (socket.destroyed) return
      response.writeHead(200, { ...reply.getHeaders(), ...streamHeaders })
      await hub
        .join(user, response, headers['last-event-id'])
        .catch((error) => {
          log.error(error)
          response.destroy()
        })
    },
  })
}

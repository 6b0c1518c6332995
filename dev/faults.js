import { setTimeout as sleep } from 'node:timers/promises'
import { refusal } from '#rules/errors.js'

// Gives the switches. Each one acts on every API request while it is on.
export function addFaultSwitches(app) {
  const faults = {
    offline: false,
    slow: false,
    forbidden: false,
    conflict: false,
    slowMs: 5000,
  }
  app.addHook('onRequest', async (request, reply) => {
    if (!request.url.startsWith('/api/')) return
    if (faults.offline) {
      reply.hijack()
      return void request.raw.socket.destroy()
    }
    if (faults.slow) await sleep(faults.slowMs, null, { ref: false })
    if (faults.forbidden) throw refusal('not_registered')
    if (
      faults.conflict &&
      request.method === 'PUT' &&
      request.url.startsWith('/api/presses/')
    ) {
      throw refusal('press_changed')
    }
  })
  return faults
}

import { alertSchema } from '#rules/schemas/alerts.js'
import { pressSchema } from '#rules/schemas/presses.js'
import { serializerFor } from '../http/schemas.js'

const alertJson = serializerFor(alertSchema)
const pressJson = serializerFor(pressSchema)

export const frame = (name, json = '{}') => `event: ${name}\ndata: ${json}\n\n`

// Only these two carry an id, so a listener's Last-Event-ID is its place among the alerts.
export const readyFrame = (seq) => `id: ${seq}\n${frame('ready')}`
export const alertFrame = (alert) =>
  `id: ${alert.seq}\n${frame('alert', alertJson(alert))}`

export const pressFrame = (press) => frame('press', pressJson(press))

export const HEARTBEAT = ':\n\n'

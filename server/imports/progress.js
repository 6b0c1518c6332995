import { PassThrough } from 'node:stream'
import { importPhases } from '#rules/imports.js'
import { asRefusal } from '../http/errors.js'

const REPORT_EVERY_MS = 200

// Memory that an import's thread writes and the request's thread reads.
export const createGauge = () => new Int32Array(new SharedArrayBuffer(12))

export const reporterTo =
  (gauge) =>
  (phase, done = 0, total = 0) =>
    gauge.set([importPhases.indexOf(phase), done, total])

// Answers with lines of JSON: `{ progress }` while `work` runs, and then its
// `{ result }` or `{ error }`.
export function sendProgress(reply, gauge, work) {
  const lines = new PassThrough()
  const send = (line) => lines.write(`${JSON.stringify(line)}\n`)
  function report() {
    const [phase, done, total] = gauge
    send({ progress: { phase: importPhases[phase], done, total } })
  }
  const fail = (error) => send({ error: asRefusal(error, reply.request).body })

  report()
  const timer = setInterval(report, REPORT_EVERY_MS)
  work
    .then((result) => send({ result }), fail)
    .finally(() => {
      clearInterval(timer)
      lines.end()
    })
  return reply
    .type('application/x-ndjson')
    .header('x-accel-buffering', 'no')
    .send(lines)
}

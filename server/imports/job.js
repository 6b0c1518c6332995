import { readPlant } from '../plant/plant.js'
import { createProblems } from './problems.js'
import { reporterTo } from './progress.js'

// What every step of one import is given.
export const startJob = async (db, { bytes, gauge, ...request }) => ({
  ...request,
  bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  timeZone: (await readPlant(db)).timeZone,
  startedAt: Date.now(),
  problems: createProblems(),
  progress: reporterTo(gauge),
})

// Each file in kinds/ compares records with the plant and gives a plan: the
// `{ row, before?, after }` that are `created` and `updated`, and `toParts()`, which
// gives the parts that save them. It may also have `accept(trx)` and `tidy(db)`.
export async function planJob(db, records, job) {
  job.progress('comparing')
  const { default: planKind } = await import(`./kinds/${job.kind}.js`)
  const plan = await planKind(db, records, job)
  job.problems.refuseIfAny()
  const [created, updated] = [plan.created.length, plan.updated.length]
  const unchanged = records.length - created - updated
  return { ...plan, counts: { created, updated, unchanged, ...plan.counts } }
}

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
// `{ row, before?, after }` that are `created` and `updated`, and `save(trx)`.
// To keep that write short, it may `prepare()` before it and `tidy(db)` after it.
// `savedBy` names the database's kind of write, if it is not the plain one.
export async function planJob(db, records, job) {
  job.progress('comparing')
  const { default: planKind } = await import(`./kinds/${job.kind}.js`)
  const plan = await planKind(db, records, job)
  job.problems.refuseIfAny()
  const [created, updated] = [plan.created.length, plan.updated.length]
  const unchanged = records.length - created - updated
  return { ...plan, counts: { created, updated, unchanged, ...plan.counts } }
}

import { once } from 'es-toolkit'
import { Refusal } from '#rules/errors.js'
import { SECOND } from '#rules/time.js'

// A thread outlives its task long enough for a reader's next report, and then
// gives its memory back.
const openPool = once(async () => {
  const { Piscina } = await import('piscina')
  return new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 3,
    idleTimeout: 20 * SECOND,
    // From 2 GB on, V8 lets a heap grow fourfold between collections.
    resourceLimits: { maxOldGenerationSizeMb: 2000 },
    // An idle thread must still run its event loop, to finish closing its database.
    atomics: 'disabled',
    recordTiming: false,
  })
})

export const runHere = async (db, url, input) =>
  (await import(url)).default(db, input)

// Runs the default export of the module at `url` as `task(db, input)` on
// another thread, so that long work holds up no request.
export async function runTask(db, url, input) {
  // No other thread can open a database that lives in this one's memory.
  if (db.location === ':memory:') return runHere(db, url, input)

  const pool = await openPool()
  const task = { location: db.location, url: String(url), input }
  const { result, refused, failed } = await pool.run(task)
  if (refused) throw new Refusal(refused)
  if (failed) throw Object.assign(new Error(), failed)
  return result
}

// Work on more rows than this would hold up other requests.
export const FEW_ROWS = 200
export const FEW_ROWS_TO_READ = 1000

// The same for work on so many `rows`. A few are done sooner without a thread.
export const runBatch = (db, url, input, rows) =>
  (rows > FEW_ROWS ? runTask : runHere)(db, url, input)

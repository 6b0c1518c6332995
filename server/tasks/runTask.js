import { isMainThread } from 'node:worker_threads'
import { once } from 'es-toolkit'
import { Refusal } from '#rules/errors.js'
import { SECOND } from '#rules/time.js'

async function newPool() {
  const { Piscina } = await import('piscina')
  return new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 3,
    // Long enough for a reader's next report. Then the thread gives its memory back.
    idleTimeout: 20 * SECOND,
    // From 2 GB on, V8 lets a heap grow fourfold between collections.
    resourceLimits: { maxOldGenerationSizeMb: 2000 },
    // An idle thread must still run its event loop, to finish closing its database.
    atomics: 'disabled',
    recordTiming: false,
  })
}

const sharedPool = once(newPool)

export const runHere = async (db, url, input) =>
  (await import(url)).default(db, input)

// Runs the default export of the module at `url` as `task(db, input)` on
// another thread, so that long work holds up no request.
export async function runTask(db, url, input, ownPool) {
  // No other thread can open a database that lives in this one's memory.
  if (db.location === ':memory:' || !isMainThread)
    return runHere(db, url, input)

  const pool = ownPool ?? (await sharedPool())
  const task = { location: db.location, url: String(url), input }
  const { result, refused, failed } = await pool.run(task)
  if (refused) throw new Refusal(refused)
  if (failed) throw Object.assign(new Error(), failed)
  return result
}

// The same for a task that no other is likely to follow. Its thread ends with it.
export async function runLoneTask(db, url, input) {
  const pool = await newPool()
  return runTask(db, url, input, pool).finally(() => pool.destroy())
}

// Work on more rows than this would hold up other requests.
export const FEW_ROWS = 200
export const FEW_ROWS_TO_READ = 1000

// The same for work on so many `rows`. A few are done sooner without a thread.
export const runBatch = (db, url, input, rows) =>
  (rows > FEW_ROWS ? runTask : runHere)(db, url, input)

import { CompiledQuery } from 'kysely'

const MAX_GROUP = 64

const [savepoint, release, undo, rollback] = [
  'savepoint job',
  'release savepoint job',
  'rollback to savepoint job',
  'rollback',
].map((text) => CompiledQuery.raw(text))

function mergeSignals(signals) {
  const byTopic = new Map()
  for (const [topic, ids] of signals) {
    if (!byTopic.has(topic)) byTopic.set(topic, new Set())
    for (const id of ids) byTopic.get(topic).add(id)
  }
  return [...byTopic].map(([topic, ids]) => [topic, [...ids]])
}

// Writes take turns, so each sees all earlier ones and `seq`
// columns rise in commit order. Those that arrive together share one sync to
// disk, each in its own savepoint, and none is answered before that sync.
export function createWriteQueue(writer, engine) {
  const waiting = []
  let draining = null

  async function runJob(trx, job) {
    const signals = []
    trx.signal = (topic, ids = []) => void signals.push([topic, ids])
    const result = await job.work(trx)
    return { signals, settle: () => job.resolve(result) }
  }

  async function runInSavepoint(trx, job) {
    await trx.executeQuery(savepoint)
    try {
      const outcome = await runJob(trx, job)
      await trx.executeQuery(release)
      return outcome
    } catch (error) {
      // A full disk or a lost connection ends the whole transaction.
      await trx.executeQuery(undo).catch(() => Promise.reject(error))
      return { signals: [], settle: () => job.reject(error) }
    }
  }

  async function commitGroup(trx, jobs) {
    trx.engine = engine.name
    trx.rowsAtOnce = engine.writeDialect.rowsAtOnce
    // Under a savepoint, each statement of a long write is slower than the last on SQLite.
    const run = jobs.length > 1 ? runInSavepoint : runJob
    try {
      await engine.begin(trx)
      const outcomes = []
      for (const job of jobs) outcomes.push(await run(trx, job))
      const signals = outcomes.flatMap((outcome) => outcome.signals)
      await engine.commit(trx, mergeSignals(signals))
      for (const { settle } of outcomes) settle()
    } catch (error) {
      await trx.executeQuery(rollback).catch(() => {})
      throw error
    }
  }

  // Waits for as long as each turn of the event loop brings more writes.
  async function gather() {
    let before
    do {
      before = waiting.length
      await new Promise(setImmediate)
    } while (before < waiting.length && waiting.length < MAX_GROUP)
  }

  async function drain() {
    while (waiting.length > 0) {
      await gather()
      const jobs = waiting.splice(0, MAX_GROUP)
      await writer
        .connection()
        .execute((trx) => commitGroup(trx, jobs))
        .catch((error) => jobs.forEach((job) => job.reject(error)))
    }
    draining = null
  }

  return {
    add: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject })
        draining ??= drain()
      }),
    settled: () => draining,
  }
}

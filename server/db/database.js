import { EventEmitter } from 'node:events'
import { Kysely } from 'kysely'
import { createWriteQueue } from './writeQueue.js'

// Queries on it read. Every change goes through `write`.
class Database extends Kysely {
  #engine
  #writes

  constructor(location, engine, signals) {
    super({ dialect: engine.readDialect })
    this.#engine = engine
    const writer = new Kysely({ dialect: engine.writeDialect })
    this.#writes = createWriteQueue(writer, engine)
    this.location = location
    this.engine = engine.name
    this.rowsAtOnce = engine.readDialect.rowsAtOnce
    this.signals = signals
  }

  // Runs `work(trx)` all or nothing. Other writes wait for it, so do slow work
  // first, and never call `write` inside it. After the commit, each
  // `trx.signal(topic, ids)` is emitted by `signals` in every server process.
  // Then each `trx.followWith(db => …)` runs, before the result is given.
  async write(work) {
    const followUps = []
    const result = await this.#writes.add((trx) => {
      trx.followWith = (followUp) => followUps.push(followUp)
      return work(trx)
    })
    for (const followUp of followUps) await followUp(this)
    return result
  }

  // Starts hearing other processes. The topic "missed" follows a gap in that.
  listen() {
    return this.#engine.listen()
  }

  async close() {
    await this.#writes.settled()
    await this.#engine.close()
  }
}

// `location` is a postgres:// URL or the path of a SQLite file.
export async function openDatabase(location) {
  const createEngine = /^postgres(ql)?:/.test(location)
    ? (await import('./postgres.js')).postgresEngine
    : (await import('./sqlite.js')).sqliteEngine
  const signals = new EventEmitter().setMaxListeners(50)
  const deliver = (batch) => {
    for (const [topic, ids] of batch) signals.emit(topic, ids)
  }
  return new Database(location, createEngine(location, deliver), signals)
}

import { chunk } from 'es-toolkit'
import { PostgresDialect, sql } from 'kysely'
import pg from 'pg'

const CHANNEL = 'treadshift'
const WRITE_LOCK = 7_420_001
// A notification holds at most 8,000 bytes.
const IDS_PER_NOTIFICATION = 150
const RECONNECT_MS = 1000

// Times, quantities and their sums all fit a double exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number)

export function postgresEngine(connectionString, deliver) {
  const config = {
    connectionString,
    application_name: 'treadshift',
    // The defaults suit spinning disks and long queries: they scan where an index serves, and compile first.
    options: '-c jit=off -c random_page_cost=1.1',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Else a server that loses power in mid-write would hold up the others for hours.
    idle_in_transaction_session_timeout: 60_000,
  }
  const pool = new pg.Pool(config)
  // A lost connection fails its own query, and the pool opens another.
  const ignore = () => {}
  pool.on('error', ignore)
  pool.on('connect', (client) => client.on('error', ignore))

  let listener
  let reconnect

  async function listen() {
    listener = new pg.Client(config)
    listener.on('error', ignore)
    listener.on('notification', ({ payload }) => deliver([JSON.parse(payload)]))
    listener.once('end', () => {
      if (!pool.ending) reconnect = setTimeout(listenAgain, RECONNECT_MS)
    })
    await listener.connect()
    await listener.query(`listen ${CHANNEL}`)
  }

  const listenAgain = () =>
    listen().then(() => deliver([['missed', []]]), ignore)

  const dialect = new PostgresDialect({ pool })
  return {
    name: 'postgres',
    readDialect: dialect,
    writeDialect: dialect,
    async begin(trx) {
      await sql`begin`.execute(trx)
      await sql`select pg_advisory_xact_lock(${WRITE_LOCK})`.execute(trx)
    },
    async commit(trx, signals) {
      for (const [topic, ids] of signals) {
        const parts = ids.length ? chunk(ids, IDS_PER_NOTIFICATION) : [[]]
        for (const part of parts) {
          const payload = JSON.stringify([topic, part])
          await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(trx)
        }
      }
      await sql`commit`.execute(trx)
    },
    listen,
    async close() {
      clearTimeout(reconnect)
      await Promise.all([pool.end(), listener?.end()])
    },
  }
}

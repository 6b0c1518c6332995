import { setTimeout as sleep } from 'node:timers/promises'
import Sqlite from 'better-sqlite3'
import { zipObject } from 'es-toolkit'
import { SqliteDialect } from 'kysely'
import { LRUCache } from 'lru-cache'

const LOCK_POLL_MS = 5
const CACHE_KB = 8000

// The driver makes a row's object several times slower than JavaScript does.
function withQuickRows(statement) {
  if (!statement.reader) return statement
  statement.raw()
  let names = []
  function toRow(values) {
    if (names.length !== values.length)
      names = statement.columns().map(({ name }) => name)
    return zipObject(names, values)
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values)
    },
  }
}

function dialectOn(connection) {
  const statements = new LRUCache({
    max: 400,
    maxSize: 400_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => withQuickRows(connection.prepare(text)),
  })
  const prepare = (text) => statements.memo(text)
  return new SqliteDialect({ database: { prepare, close() {} } })
}

export function sqliteEngine(file, deliver) {
  const writer = new Sqlite(file)
  writer.pragma('journal_mode = WAL')
  writer.pragma('synchronous = FULL')
  // Gives back the disk that the log took during a large import or a backup.
  writer.pragma(`journal_size_limit = ${64 * 2 ** 20}`)
  // SQLite's own wait would block the event loop, so `begin` waits instead.
  writer.pragma('busy_timeout = 0')
  // Each write's savepoint would otherwise spill into a temporary file.
  writer.pragma('temp_store = MEMORY')
  // Reads have their own connection, so they see only what is committed.
  const reader = writer.memory ? writer : new Sqlite(file, { readonly: true })

  // The system caches the file already, so the default of 16 MB each buys little.
  for (const each of [reader, writer]) each.pragma(`cache_size = -${CACHE_KB}`)

  const otherThreads = writer.memory ? null : new BroadcastChannel(file)
  otherThreads?.addEventListener('message', ({ data }) => deliver(data))
  otherThreads?.unref()

  async function begin() {
    for (;;) {
      try {
        return writer.exec('begin immediate')
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY')) throw error
        await sleep(LOCK_POLL_MS)
      }
    }
  }

  return {
    name: 'sqlite',
    readDialect: dialectOn(reader),
    writeDialect: dialectOn(writer),
    begin,
    async commit(_trx, signals) {
      writer.exec('commit')
      if (signals.length === 0) return
      otherThreads?.postMessage(signals)
      deliver(signals)
    },
    async listen() {},
    async close() {
      otherThreads?.close()
      reader.close()
      writer.close()
    },
  }
}

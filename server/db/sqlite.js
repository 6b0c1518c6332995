import { setTimeout as sleep } from 'node:timers/promises'
import { isMainThread } from 'node:worker_threads'
import Sqlite from 'better-sqlite3'
import { PreparedSqliteDialect } from './sqliteDialect.js'

// So that a request's write nearly always comes before a thread's long work.
const LOCK_POLL_MS = isMainThread ? 1 : 10
const CACHE_KB = { reader: 3000, writer: 8000 }

export function sqliteEngine(file, deliver) {
  const writer = new Sqlite(file)
  writer.pragma('journal_mode = WAL')
  writer.pragma('synchronous = FULL')
  // Commits rewrite the same few index pages, so a longer log is copied back for less.
  writer.pragma('wal_autocheckpoint = 4000')
  // Gives back the disk that the log took during a large import or a backup.
  writer.pragma(`journal_size_limit = ${64 * 2 ** 20}`)
  // SQLite's own wait would block the event loop, so `begin` waits instead.
  writer.pragma('busy_timeout = 0')
  // Each write's savepoint would otherwise spill into a temporary file.
  writer.pragma('temp_store = MEMORY')
  // Reads have their own connection, so they see only what is committed.
  const reader = writer.memory ? writer : new Sqlite(file, { readonly: true })

  // The system caches the file already, so the default of 16 MB each buys little.
  reader.pragma(`cache_size = -${CACHE_KB.reader}`)
  writer.pragma(`cache_size = -${CACHE_KB.writer}`)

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
    readDialect: new PreparedSqliteDialect(reader),
    writeDialect: new PreparedSqliteDialect(writer),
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

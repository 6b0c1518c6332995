// A backup is gzipped lines of JSON, the same from either engine: a heading,
// then batches of `{ table, columns, rows }`, then `{ end: true }`.
import { randomUUID } from 'node:crypto'
import { createReadStream, createWriteStream } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { pipeline as connect } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { constants, createGunzip, createGzip } from 'node:zlib'
import split from 'split2'
import { StartError } from '../settings.js'

const FORMAT = 'treadshift-backup-1'
export const UNFINISHED = '.unfinished'
// A line of photos is about a megabyte, and is searched again with each chunk.
const chunkSize = 2 ** 20

const toStored = (value) =>
  Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value

const fromStored = (value) =>
  value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64')

const withValues = (batch, convert) => ({
  ...batch,
  rows: batch.rows.map((row) => row.map(convert)),
})

// `file` appears only once all of it is on disk.
export async function writeArchive(file, heading, batches) {
  const line = (entry) => `${JSON.stringify(entry)}\n`
  async function* lines() {
    yield line({ format: FORMAT, ...heading })
    for await (const batch of batches) yield line(withValues(batch, toStored))
    yield line({ end: true })
  }
  const draft = `${file}.${randomUUID().slice(0, 8)}${UNFINISHED}`
  try {
    await pipeline(
      lines,
      createGzip({ level: constants.Z_BEST_SPEED, chunkSize }),
      createWriteStream(draft, { mode: 0o600, flush: true })
    )
    await rename(draft, file)
  } finally {
    await rm(draft, { force: true })
  }
}

// Yields the heading, then each batch. It throws unless the whole file is sound.
export async function* readArchive(file) {
  const damaged = new StartError(
    `${file} is not a Treadshift backup, or it is damaged.`
  )
  const entries = connect(
    createReadStream(file, { highWaterMark: chunkSize }),
    createGunzip({ chunkSize }),
    split('\n', JSON.parse),
    () => {}
  )
  let last
  try {
    for await (const entry of entries) {
      if (!last && entry.format !== FORMAT) throw damaged
      last = entry
      if (!entry.end) yield entry.rows ? withValues(entry, fromStored) : entry
    }
  } catch (error) {
    throw error.syscall ? error : damaged
  }
  if (!last?.end) throw damaged
}

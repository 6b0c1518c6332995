import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { describe } from 'node:test'
import pg from 'pg'

// `npm test` starts a PostgreSQL of its own and names it here.
const postgresUrl = process.env.TEST_POSTGRES_URL

export const engines = postgresUrl ? ['sqlite', 'postgres'] : ['sqlite']

export function onEachEngine(subject, defineTests) {
  for (const engine of ['sqlite', 'postgres']) {
    const skip = !engines.includes(engine) && 'TEST_POSTGRES_URL is not set'
    describe(`${subject} on ${engine}`, { skip }, () => defineTests(engine))
  }
}

async function administer(statement) {
  const client = new pg.Client(postgresUrl)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

// An empty data folder and database, as `{ dataDir, database, remove }`.
export async function emptyStorage(engine) {
  const dataDir = await mkdtemp(join(tmpdir(), 'treadshift-'))
  const removeFolder = () => rm(dataDir, { recursive: true, force: true })
  if (engine === 'sqlite') {
    return {
      dataDir,
      database: join(dataDir, 'treadshift.db'),
      remove: removeFolder,
    }
  }
  const name = `treadshift_${randomBytes(8).toString('hex')}`
  await administer(`create database ${name}`)
  return {
    dataDir,
    database: new URL(`/${name}`, postgresUrl).href,
    remove: () =>
      Promise.all([
        removeFolder(),
        administer(`drop database ${name} with (force)`),
      ]),
  }
}

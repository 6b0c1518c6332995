import { pageOf } from '#rules/schemas/fields.js'
import { pressSchema } from '#rules/schemas/presses.js'
import { prepared } from '../db/prepared.js'
import { etagOf } from '../http/leanAnswers.js'
import { serializerFor } from '../http/schemas.js'
import { readGrid } from './records.js'

export const gridSchema = pageOf(pressSchema)
const serialize = serializerFor(gridSchema)

const readRevision = prepared((db) =>
  db.selectFrom('gridRevision').select('revision')
)

const raiseRevision = prepared((db) =>
  db
    .updateTable('gridRevision')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
)

// Call it in every write that changes what a tile shows.
export async function announcePresses(trx, ids) {
  await raiseRevision(trx)
  trx.signal('presses', ids)
}

// Every phone asks for the same grid, so it is written out once for each
// revision. The revision is read every time, which keeps it fresh on every server.
export function createGridReader(db) {
  let latest
  return async function readGridAnswer() {
    const [{ revision }] = await readRevision(db)
    if (latest?.revision === revision) return latest
    const body = Buffer.from(
      serialize({ items: await readGrid(db), next: null })
    )
    return (latest = { revision, body, etag: etagOf(body) })
  }
}

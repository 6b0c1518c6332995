import { matching } from '../db/filters.js'
import { inShortWrites } from '../db/shortWrites.js'
import { FEW_ROWS, runBatch } from '../tasks/runTask.js'

const selectUnread = (db, { userId, upTo = Number.MAX_SAFE_INTEGER }) =>
  db
    .selectFrom('alerts')
    .select('seq')
    .$call(matching({ userId, read: false }))
    .where('seq', '<=', upTo)

export default async function mark(db, request) {
  const seqs = (await selectUnread(db, request).execute()).map(({ seq }) => seq)
  if (seqs.length === 0) return
  await inShortWrites(db, async (trx) => {
    await trx
      .updateTable('alerts')
      .set({ read: 1 })
      .where('seq', 'in', seqs.splice(-FEW_ROWS))
      .execute()
    if (seqs.length === 0) trx.signal('alertsRead', [request.userId])
    return seqs.length > 0
  })
}

// Marks the alerts of `userId`, perhaps only those `upTo` a seq. There may be years of them.
export async function markAllRead(db, request) {
  const some = await selectUnread(db, request)
    .limit(FEW_ROWS + 1)
    .execute()
  await runBatch(db, import.meta.url, request, some.length)
}

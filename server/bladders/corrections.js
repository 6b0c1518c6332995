import { found, refusal } from '#rules/errors.js'
import { recordAction } from '../audit/recordChange.js'
import { appendToLedger } from '../cures/appendToLedger.js'
import { announcePresses } from '../presses/grid.js'
import { findBladder } from './records.js'

async function correct(trx, admin, before, { action, field, reason, columns }) {
  await trx
    .updateTable('bladders')
    .set(columns)
    .where('id', '=', before.id)
    .execute()
  await recordAction(trx, admin, {
    kind: 'bladder',
    recordId: before.id,
    label: before.code,
    action,
    changes: [
      { field, from: before[field], to: columns[field] },
      { field: 'reason', from: null, to: reason },
    ],
  })
  if (before.pressId) await announcePresses(trx, [before.pressId])
  return findBladder(trx, before.id)
}

export async function correctCount(trx, admin, id, { cureCount, reason }) {
  const bladder = found(await findBladder(trx, id))
  if (cureCount === bladder.cureCount) return bladder
  await appendToLedger(trx, [
    {
      kind: 'correction',
      bladderId: id,
      at: Date.now(),
      count: cureCount - bladder.cureCount,
      userId: admin.id,
      reason,
    },
  ])
  return correct(trx, admin, bladder, {
    action: 'corrected',
    field: 'cureCount',
    reason,
    columns: { cureCount, alertedWear: 'ok' },
  })
}

// One that is in a press is scrapped by an edit of that press.
export async function scrapSpare(trx, admin, id, { reason }) {
  const bladder = found(await findBladder(trx, id))
  if (bladder.state !== 'stock') {
    throw refusal('bladder_not_in_stock', { params: { bladder: bladder.code } })
  }
  return correct(trx, admin, bladder, {
    action: 'scrapped',
    field: 'state',
    reason,
    columns: { state: 'scrapped', scrappedAt: Date.now(), scrapReason: reason },
  })
}

export async function undoScrap(trx, admin, id, { reason }) {
  const bladder = found(await findBladder(trx, id))
  if (bladder.state !== 'scrapped') {
    throw refusal('bladder_not_scrapped', { params: { bladder: bladder.code } })
  }
  return correct(trx, admin, bladder, {
    action: 'unscrapped',
    field: 'state',
    reason,
    columns: {
      state: 'stock',
      scrappedAt: null,
      scrapReason: null,
      scrapReasonCode: null,
    },
  })
}

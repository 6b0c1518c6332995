import { insertBladders } from '#server/bladders/saveBladder.js'
import { newId } from '#server/db/ids.js'
import { insertRows } from '#server/db/insertRows.js'
import { insertPress } from '#server/presses/savePress.js'
import { recordCures } from '../recordCures.js'

const logRowsOf = ({
  status,
  reason,
  reasonCode,
  outgoing,
  incoming,
  from,
  to,
}) => [
  {
    fromStatus: 'running',
    toStatus: status,
    reason,
    reasonCode,
    bladderOutId: outgoing?.bladderId,
    bladderOutTo: outgoing && 'scrapped',
    bladderOutReasonCode: outgoing?.scrapReasonCode,
    at: from,
  },
  {
    fromStatus: status,
    toStatus: 'running',
    bladderInId: incoming?.bladderId,
    at: to,
  },
]

async function storeStays(
  trx,
  admin,
  { id: pressId, size, cureLimit, alerts },
  stays
) {
  const ids = await insertBladders(
    trx,
    admin,
    stays.map(({ code, openingCount }) => ({
      code,
      size,
      cureLimit,
      cureCount: openingCount,
    })),
    stays[0].installedAt - 1
  )
  for (const [index, stay] of stays.entries()) {
    stay.bladderId = ids[index]
    await trx
      .updateTable('bladders')
      .set({
        state: stay.removedAt ? 'scrapped' : 'installed',
        scrappedAt: stay.removedAt,
        scrapReasonCode: stay.scrapReasonCode,
        alertedWear: alerts ? 'ok' : 'due',
      })
      .where('id', '=', stay.bladderId)
      .execute()
  }
  await insertRows(
    trx,
    'bladderStints',
    stays.map(({ bladderId, installedAt, removedAt }) => ({
      pressId,
      bladderId,
      installedAt,
      removedAt,
    }))
  )
}

// Registers a press with a past from `imaginePast`. Its stops are written
// straight to the log, as editing the press would alert people to each of them.
export async function storePast(trx, { admin, technician }, press, past) {
  const { id } = await insertPress(trx, admin, press)
  const { stays, stops, entries } = past
  await storeStays(trx, admin, { ...press, id }, stays)

  const [{ bladderId, installedAt }] = stays
  const log = [
    {
      fromStatus: 'idle',
      toStatus: 'running',
      bladderInId: bladderId,
      at: installedAt,
    },
    ...stops.flatMap(logRowsOf),
  ]
  await insertRows(
    trx,
    'pressLog',
    log.map((row) => ({
      ...row,
      id: newId(),
      pressId: id,
      statusAt: row.at,
      userId: technician.id,
    }))
  )
  const { at } = log.at(-1)
  await trx
    .updateTable('presses')
    .set({
      status: 'running',
      installedBladderId: stays.at(-1).bladderId,
      createdAt: installedAt,
      statusSince: at,
      updatedAt: at,
      updatedBy: technician.id,
    })
    .where('id', '=', id)
    .execute()
  await recordCures(trx, entries)
  return { id, updatedAt: at }
}

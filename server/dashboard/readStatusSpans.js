import { spansWithin } from '#rules/reports/downtime.js'

const lastEntryBefore = (press, at) =>
  press
    .selectFrom('pressLog')
    .whereRef('pressId', '=', 'presses.id')
    .where('statusAt', '<', at)
    .orderBy('statusAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(1)

// A later entry, such as a swap, may have left the press stopped as it was.
const stoppedSince = (press, at) =>
  press
    .case()
    .when('entry.toStatus', '<>', 'running')
    .then(
      lastEntryBefore(press, at)
        .select('statusAt')
        .whereRef('fromStatus', '<>', 'toStatus')
    )
    .end()

// One seek in the log for each press. With no entry yet, it has been idle since it was registered.
async function statusesBefore(db, at) {
  const rows = await db
    .selectFrom('presses')
    .leftJoin('pressLog as entry', (join) =>
      join.on('entry.seq', '=', (press) =>
        lastEntryBefore(press, at).select('seq')
      )
    )
    .select([
      'presses.id as pressId',
      'code as pressCode',
      'retired',
      'createdAt',
    ])
    .select(['toStatus', 'entry.reasonCode', 'reason', 'statusAt'])
    .select((press) => stoppedSince(press, at).as('stoppedSince'))
    .execute()
  return rows.map((row) => ({
    ...row,
    status: row.toStatus ?? 'idle',
    start: row.stoppedSince ?? row.statusAt ?? row.createdAt,
  }))
}

const entriesIn = (db, { from, to }) =>
  db
    .selectFrom('pressLog')
    .leftJoin('presses', 'presses.id', 'pressId')
    .select(['pressId', 'code as pressCode', 'retired', 'toStatus as status'])
    .select(['pressLog.reasonCode', 'reason', 'statusAt as start'])
    .where('statusAt', '>=', from)
    .where('statusAt', '<', to)
    .orderBy('statusAt')
    .orderBy('seq')
    .execute()

export async function readStatusSpans(db, period, now) {
  const opening = await statusesBefore(db, period.from)
  const entries = await entriesIn(db, period)
  const edited = new Set(entries.map(({ pressId }) => pressId))
  // A new press begins with its first edit, which may be dated before it was registered.
  const begun = opening.filter(
    ({ pressId, start }) =>
      start < (edited.has(pressId) ? period.from : period.to)
  )
  return spansWithin(period, [...begun, ...entries], now)
}

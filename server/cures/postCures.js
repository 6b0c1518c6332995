import { groupBy, uniq } from 'es-toolkit'
import { wearToAlert } from '#rules/bladders.js'
import { totalOf } from '#rules/cures.js'
import { raiseAlert } from '../alerts/raiseAlert.js'
import { prepared } from '../db/prepared.js'
import { announcePresses } from '../presses/grid.js'
import { addToOutput } from './addToOutput.js'
import { appendToLedger } from './appendToLedger.js'

const groupsOf = (rows, keyOf) => Object.values(groupBy(rows, keyOf))

const adderTo = (table, column, key) =>
  prepared((db, slot) =>
    db
      .updateTable(table)
      .set(column, (eb) => eb(column, '+', slot('count')))
      .where(key, '=', slot(key))
      .returningAll()
  )
const addToStint = adderTo('bladderStints', 'cures', 'seq')
const addToBladder = adderTo('bladders', 'cureCount', 'id')

async function alertOfWear(trx, bladder, wear) {
  const { id, code: bladderCode, cureCount, cureLimit } = bladder
  const { pressId, ...press } = await trx
    .selectFrom('presses')
    .select(['id as pressId', 'code as pressCode', 'line'])
    .where('installedBladderId', '=', id)
    .executeTakeFirstOrThrow()
  await trx
    .updateTable('bladders')
    .set({ alertedWear: wear })
    .where('id', '=', id)
    .execute()
  await raiseAlert(trx, 'bladder_due', {
    refId: pressId,
    params: { wear, bladderCode, ...press, cureCount, cureLimit },
  })
}

async function creditBladder(trx, id, count) {
  const [bladder] = await addToBladder(trx, { id, count })
  // An admin's correction had already taken off the cures that now leave.
  if (bladder.cureCount < 0) {
    const refund = { bladderId: id, count: -bladder.cureCount, at: Date.now() }
    await appendToLedger(trx, [{ kind: 'correction', ...refund }])
    await addToBladder(trx, { id, count: refund.count })
  }
  const wear = bladder.state === 'installed' && wearToAlert(bladder, count)
  if (wear) await alertOfWear(trx, bladder, wear)
}

async function creditBladders(trx, postings) {
  const credits = postings.filter(({ stint }) => stint)
  for (const group of groupsOf(credits, ({ stint }) => stint.seq)) {
    await addToStint(trx, { seq: group[0].stint.seq, ...totalOf(group) })
  }
  for (const group of groupsOf(credits, ({ bladderId }) => bladderId)) {
    await creditBladder(trx, group[0].bladderId, totalOf(group).count)
  }
}

// The one way in for a press's cures: it keeps the ledger, the bladders' counts
// and the output in step. A posting is a ledger row with the `stint` that it credits.
export async function postCures(trx, postings) {
  if (postings.length === 0) return
  await appendToLedger(trx, postings)
  await creditBladders(trx, postings)
  await addToOutput(
    trx,
    postings.filter(({ kind }) => kind !== 'move')
  )
  await announcePresses(trx, uniq(postings.map(({ pressId }) => pressId)))
}

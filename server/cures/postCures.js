import { groupBy, keyBy, sumBy, uniq } from 'es-toolkit'
import { stillAlertedWear, wearToAlert } from '#rules/bladders.js'
import { totalOf } from '#rules/cures.js'
import { raiseAlerts } from '../alerts/raiseAlert.js'
import { overRows, overTexts, updateRows } from '../db/given.js'
import { announcePresses } from '../presses/grid.js'
import { addToOutput } from './addToOutput.js'
import { appendToLedger } from './appendToLedger.js'

// Adds each `{ key, count }` to its row's `column`, and gives those rows.
const adderTo = (table, column, key, keyType) => (trx, credits) =>
  overRows(
    trx,
    { key: keyType, count: 'bigint' },
    Object.values(groupBy(credits, (credit) => credit.key)).map((group) => ({
      ...group[0],
      count: sumBy(group, ({ count }) => count),
    })),
    (given) =>
      trx
        .updateTable(table)
        .from(given)
        .set(column, (eb) => eb(column, '+', eb.ref('given.count')))
        .whereRef(`${table}.${key}`, '=', 'given.key')
        .returningAll()
  )
const addToStints = adderTo('bladderStints', 'cures', 'seq', 'bigint')
const addToBladders = adderTo('bladders', 'cureCount', 'id', 'text')

const noteAlerted = (trx, rows) =>
  updateRows(trx, 'bladders', { alertedWear: 'text' }, rows)

// Each of `bladders` has the `alertedWear` to tell of.
async function alertOfWear(trx, bladders) {
  const presses = await overTexts(
    trx,
    bladders.map(({ id }) => id),
    (ids) =>
      trx
        .selectFrom('presses')
        .select(['id', 'code', 'line', 'installedBladderId'])
        .where('installedBladderId', 'in', ids)
  )
  const pressOf = keyBy(presses, (press) => press.installedBladderId)
  const events = bladders.map(
    ({ id, code, alertedWear, cureCount, cureLimit }) => ({
      refId: pressOf[id].id,
      params: {
        wear: alertedWear,
        bladderCode: code,
        pressCode: pressOf[id].code,
        line: pressOf[id].line,
        cureCount,
        cureLimit,
      },
    })
  )
  await noteAlerted(trx, bladders)
  await raiseAlerts(trx, 'bladder_due', events)
}

// Gives the wear to alert of, if any.
async function reviewBladder(trx, bladder, { count }) {
  const { id } = bladder
  // An admin's correction had already taken off the cures that now leave.
  if (bladder.cureCount < 0) {
    const refund = { bladderId: id, count: -bladder.cureCount, at: Date.now() }
    await appendToLedger(trx, [{ kind: 'correction', ...refund }])
    await addToBladders(trx, [{ key: id, count: refund.count }])
  }
  const told = stillAlertedWear(bladder)
  if (count < 0 && told !== bladder.alertedWear)
    await noteAlerted(trx, [{ id, alertedWear: told }])
  return bladder.state === 'installed' && wearToAlert(bladder, count)
}

async function creditBladders(trx, postings) {
  const credits = postings.filter(({ stint }) => stint)
  await addToStints(
    trx,
    credits.map(({ stint, count }) => ({ key: stint.seq, count }))
  )
  const bladders = await addToBladders(
    trx,
    credits.map(({ bladderId, count }) => ({ key: bladderId, count }))
  )
  const creditsOf = groupBy(credits, ({ bladderId }) => bladderId)
  const worn = []
  for (const bladder of bladders) {
    const wear = await reviewBladder(
      trx,
      bladder,
      totalOf(creditsOf[bladder.id])
    )
    if (wear) worn.push({ ...bladder, alertedWear: wear })
  }
  await alertOfWear(trx, worn)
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

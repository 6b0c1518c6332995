import { chunk, memoize } from 'es-toolkit'
import { sql } from 'kysely'
import { found, refusal } from '#rules/errors.js'
import { identityKey, searchTextOf } from '#rules/text.js'
import { recordChange } from '../audit/recordChange.js'
import { appendToLedger } from '../cures/appendToLedger.js'
import { codeColumns, refuseTakenCode } from '../db/codes.js'
import { ROWS_PER_STATEMENT } from '../db/given.js'
import { newId } from '../db/ids.js'
import { insertRows } from '../db/insertRows.js'
import { announcePresses } from '../presses/grid.js'
import { outdateSections } from '../search/sections.js'
import { findBladder } from './records.js'

const columnsOf = ({ code, size, cureLimit }) => ({
  ...codeColumns(code),
  size,
  cureLimit,
  searchText: searchTextOf(code, size),
})

// Leaps through the index from each size to the next, where "distinct" would read every bladder.
const registeredSizes = sql`
  with recursive sizes (size) as (
    select min(size) from bladders
    union all
    select (select min(size) from bladders where size > sizes.size)
    from sizes where size is not null)
  select size from sizes where size is not null`

// "pcr-15" is the size that is already registered as "PCR-15".
async function sizeSpeller(trx) {
  const { rows: known } = await registeredSizes.execute(trx)
  const spell = memoize((size) => size, { getCacheKey: identityKey })
  for (const { size } of known) spell(size)
  return spell
}

async function noteNewTexts(trx, ids) {
  for (const part of chunk(ids, ROWS_PER_STATEMENT))
    await outdateSections(trx, 'bladders', (all) => all.where('id', 'in', part))
}

async function audit(trx, admin, id, before) {
  const after = await findBladder(trx, id)
  const fields = ['code', 'size', 'cureLimit', 'cureCount']
  await recordChange(trx, admin, {
    kind: 'bladder',
    label: after.code,
    before,
    after,
    fields,
  })
  return after
}

// Adds bladders to stock, each with its opening count in the ledger, and gives
// their ids in order. The caller has checked the codes, and writes the audit log.
export async function insertBladders(trx, admin, inputs, at = Date.now()) {
  const spell = await sizeSpeller(trx)
  const rows = inputs.map((input) => ({
    id: newId(),
    ...columnsOf({ ...input, size: spell(input.size) }),
    cureCount: input.cureCount ?? 0,
    state: 'stock',
  }))
  await insertRows(trx, 'bladders', rows)
  await appendToLedger(
    trx,
    rows
      .filter(({ cureCount }) => cureCount > 0)
      .map(({ id, cureCount }) => ({
        kind: 'opening',
        bladderId: id,
        at,
        count: cureCount,
        userId: admin.id,
      }))
  )
  const ids = rows.map(({ id }) => id)
  await noteNewTexts(trx, ids)
  return ids
}

export async function insertBladder(trx, admin, input) {
  await refuseTakenCode(trx, 'bladders', input)
  const [id] = await insertBladders(trx, admin, [input])
  return audit(trx, admin, id)
}

export async function updateBladder(trx, admin, id, changes) {
  const before = found(await findBladder(trx, id))
  const bladder = { ...before, ...changes }
  if (bladder.cureCount !== before.cureCount)
    throw refusal('count_needs_correction', { field: 'cureCount' })
  if (bladder.size !== before.size)
    bladder.size = (await sizeSpeller(trx))(bladder.size)
  await refuseTakenCode(trx, 'bladders', bladder)
  await trx
    .updateTable('bladders')
    .set({
      ...columnsOf(bladder),
      // A new limit has new thresholds to alert at.
      alertedWear: bladder.cureLimit === before.cureLimit ? undefined : 'ok',
    })
    .where('id', '=', id)
    .execute()
  await noteNewTexts(trx, [id])
  if (bladder.pressId) await announcePresses(trx, [bladder.pressId])
  return audit(trx, admin, id, before)
}

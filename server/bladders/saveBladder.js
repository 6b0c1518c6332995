import { memoize } from 'es-toolkit'
import { sql } from 'kysely'
import { found, refusal } from '#rules/errors.js'
import { identityKey, searchTextOf } from '#rules/text.js'
import { recordChanges } from '../audit/recordChange.js'
import { appendToLedger } from '../cures/appendToLedger.js'
import { codeColumns, codeTypes, refuseTakenCode } from '../db/codes.js'
import { overTexts, updateRows } from '../db/given.js'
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

const audit = (trx, admin, changes) =>
  recordChanges(
    trx,
    admin,
    changes.map(({ before, after }) => ({
      kind: 'bladder',
      label: after.code,
      before,
      after,
      fields: ['code', 'size', 'cureLimit', 'cureCount'],
    }))
  )

// Adds bladders to stock, each with its opening count in the ledger, and gives
// their ids in order. The caller has checked the codes, and writes the audit log.
export async function insertBladders(trx, admin, inputs, at = Date.now()) {
  const spell = await sizeSpeller(trx)
  const rows = inputs.map((input) => ({
    id: input.id ?? newId(),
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
  await outdateSections(trx, 'bladders', rows)
  return rows.map(({ id }) => id)
}

export async function insertBladder(trx, admin, input) {
  await refuseTakenCode(trx, 'bladders', input)
  const [id] = await insertBladders(trx, admin, [input])
  const after = await findBladder(trx, id)
  await audit(trx, admin, [{ after }])
  return after
}

const changeableTypes = {
  ...codeTypes,
  size: 'text',
  cureLimit: 'integer',
  searchText: 'text',
}

// Saves each `{ before, after }`, whose codes the caller has checked.
export async function updateBladders(trx, admin, asked) {
  const spell = await sizeSpeller(trx)
  const changes = asked.map(({ before, after }) => ({
    before,
    after: {
      ...after,
      size: after.size === before.size ? after.size : spell(after.size),
    },
  }))
  const idsOf = (some) => some.map(({ after }) => after.id)
  const rows = changes.map(({ after }) => ({
    id: after.id,
    ...columnsOf(after),
  }))
  await updateRows(trx, 'bladders', changeableTypes, rows)
  // A new limit has new thresholds to alert at.
  const withNewLimit = changes.filter(
    ({ before, after }) => before.cureLimit !== after.cureLimit
  )
  await overTexts(trx, idsOf(withNewLimit), (ids) =>
    trx
      .updateTable('bladders')
      .set({ alertedWear: 'ok' })
      .where('id', 'in', ids)
      .where('alertedWear', '!=', 'ok')
  )
  const formerPlaces = changes.map(({ before }) => codeColumns(before.code))
  await outdateSections(trx, 'bladders', [...formerPlaces, ...rows])

  const presses = await overTexts(trx, idsOf(changes), (ids) =>
    trx
      .selectFrom('presses')
      .select('id')
      .where('installedBladderId', 'in', ids)
  )
  if (presses.length > 0)
    await announcePresses(
      trx,
      presses.map(({ id }) => id)
    )
  await audit(trx, admin, changes)
}

export async function updateBladder(trx, admin, id, changes) {
  const before = found(await findBladder(trx, id))
  const after = { ...before, ...changes }
  if (after.cureCount !== before.cureCount)
    throw refusal('count_needs_correction', { field: 'cureCount' })
  await refuseTakenCode(trx, 'bladders', after)
  await updateBladders(trx, admin, [{ before, after }])
  return findBladder(trx, id)
}

import { found } from '#rules/errors.js'
import { searchTextOf } from '#rules/text.js'
import { recordChange } from '../audit/recordChange.js'
import { codeColumns, refuseTakenCode } from '../db/codes.js'
import { newId } from '../db/ids.js'
import { findBladder } from './records.js'

const columnsOf = ({ code, size, cureLimit }) => ({
  ...codeColumns(code),
  size,
  cureLimit,
  searchText: searchTextOf(code, size),
})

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

export async function insertBladder(trx, admin, input) {
  const id = newId()
  await refuseTakenCode(trx, 'bladders', input)
  await trx
    .insertInto('bladders')
    .values({
      id,
      ...columnsOf(input),
      cureCount: input.cureCount,
      state: 'stock',
    })
    .execute()
  return audit(trx, admin, id)
}

export async function updateBladder(trx, admin, id, changes) {
  const before = found(await findBladder(trx, id))
  const bladder = { ...before, ...changes }
  await refuseTakenCode(trx, 'bladders', bladder)
  await trx
    .updateTable('bladders')
    .set(columnsOf(bladder))
    .where('id', '=', id)
    .execute()
  if (bladder.pressId) trx.signal('presses', [bladder.pressId])
  return audit(trx, admin, id, before)
}

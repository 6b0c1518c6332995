import { found, refusal } from '#rules/errors.js'
import { searchTextOf } from '#rules/text.js'
import { recordChange } from '../audit/recordChange.js'
import { codeColumns, refuseTakenCode } from '../db/codes.js'
import { newId } from '../db/ids.js'
import { editPress } from './editPress.js'
import { announcePresses } from './grid.js'
import { findPress } from './records.js'

const columnsOf = ({ code, line, retired = false }) => ({
  ...codeColumns(code),
  line,
  retired: Number(retired),
  searchText: searchTextOf(code, line),
})

async function announce(trx, admin, id, before) {
  const after = await findPress(trx, id)
  const fields = ['code', 'line', 'retired']
  await recordChange(trx, admin, {
    kind: 'press',
    label: after.code,
    before,
    after,
    fields,
  })
  await announcePresses(trx, [id])
  return after
}

export async function insertPress(trx, admin, input) {
  const id = newId()
  const now = Date.now()
  await refuseTakenCode(trx, 'presses', input)
  await trx
    .insertInto('presses')
    .values({
      id,
      ...columnsOf(input),
      status: 'idle',
      statusSince: now,
      createdAt: now,
      updatedAt: now,
      updatedBy: admin.id,
    })
    .execute()
  return announce(trx, admin, id)
}

// A retired press is empty and idle, so that no stop of it goes on for ever.
async function standDown(trx, admin, press) {
  if (press.installedBladderId) {
    throw refusal('press_not_empty', {
      field: 'retired',
      params: { press: press.code },
    })
  }
  const updatedAt = Date.parse(press.updatedAt)
  await editPress(trx, admin, press.id, { updatedAt, status: 'idle' })
}

export async function updatePress(trx, admin, id, changes) {
  const before = found(await findPress(trx, id))
  const press = { ...before, ...changes }
  await refuseTakenCode(trx, 'presses', press)
  if (press.retired && !before.retired) await standDown(trx, admin, before)
  await trx
    .updateTable('presses')
    .set(columnsOf(press))
    .where('id', '=', id)
    .execute()
  return announce(trx, admin, id, before)
}

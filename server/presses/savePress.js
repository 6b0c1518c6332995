import { partition } from 'es-toolkit'
import { found, refusal } from '#rules/errors.js'
import { searchTextOf } from '#rules/text.js'
import { recordChanges } from '../audit/recordChange.js'
import { codeColumns, codeTypes, refuseTakenCode } from '../db/codes.js'
import { updateRows } from '../db/given.js'
import { newId } from '../db/ids.js'
import { insertRows } from '../db/insertRows.js'
import { editPress } from './editPress.js'
import { announcePresses } from './grid.js'
import { findPress } from './records.js'

const columnTypes = {
  ...codeTypes,
  line: 'text',
  retired: 'integer',
  searchText: 'text',
}

const rowOf = ({ after: { id, code, line, retired } }) => ({
  id,
  ...codeColumns(code),
  line,
  retired: Number(retired),
  searchText: searchTextOf(code, line),
})

// Saves each `{ before?, after }`, whose codes the caller has checked. Gives their ids.
export async function savePresses(trx, admin, asked) {
  if (asked.length === 0) return []
  const changes = asked.map(({ before, after }) => ({
    kind: 'press',
    label: after.code,
    fields: ['code', 'line', 'retired'],
    before,
    after: { retired: false, ...after, id: before?.id ?? newId() },
  }))
  const [updated, created] = partition(changes, ({ before }) => before)
  const now = Date.now()
  await updateRows(trx, 'presses', columnTypes, updated.map(rowOf))
  await insertRows(trx, 'presses', created.map(rowOf), {
    shared: {
      status: 'idle',
      statusSince: now,
      createdAt: now,
      updatedAt: now,
      updatedBy: admin.id,
    },
  })
  await recordChanges(trx, admin, changes)
  const ids = changes.map(({ after }) => after.id)
  await announcePresses(trx, ids)
  return ids
}

export async function insertPress(trx, admin, input) {
  await refuseTakenCode(trx, 'presses', input)
  const [id] = await savePresses(trx, admin, [{ after: input }])
  return findPress(trx, id)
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
  await savePresses(trx, admin, [{ before, after: press }])
  return findPress(trx, id)
}

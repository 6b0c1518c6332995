import { isEqual } from 'es-toolkit'
import { searchTextOf } from '#rules/text.js'
import { preparedInsert } from '../db/prepared.js'

const insertEntry = preparedInsert('auditLog', [
  'kind',
  'recordId',
  'label',
  'action',
  'changes',
  'searchText',
  'userId',
  'at',
])

// `changes` is a list of `{ field, from, to }`.
export const recordAction = (trx, actor, { changes = [], ...entry }) =>
  insertEntry(trx, {
    ...entry,
    changes: JSON.stringify(changes),
    searchText: searchTextOf(entry.label, actor.displayName),
    userId: actor.id,
    at: Date.now(),
  })

// Logs those of `fields` that differ. With no `before`, the record is new.
export async function recordChange(
  trx,
  actor,
  { before, after, fields, ...entry }
) {
  const changes = fields
    .map((field) => ({
      field,
      from: before?.[field] ?? null,
      to: after[field] ?? null,
    }))
    .filter(({ from, to }) => !isEqual(from, to))
  if (changes.length === 0) return
  const action = before ? 'changed' : 'created'
  await recordAction(trx, actor, {
    ...entry,
    recordId: after.id,
    action,
    changes,
  })
}

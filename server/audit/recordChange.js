import { isEqual } from 'es-toolkit'
import { searchTextOf } from '#rules/text.js'
import { insertRows } from '../db/insertRows.js'
import { outdateSections } from '../search/sections.js'

const atTheEnd = { seq: Number.MAX_SAFE_INTEGER }

async function insertEntries(trx, actor, entries) {
  if (entries.length === 0) return
  await insertRows(
    trx,
    'auditLog',
    entries.map(({ kind, recordId, label, action, changes = [] }) => ({
      kind,
      recordId,
      label,
      action,
      changes: JSON.stringify(changes),
      searchText: searchTextOf(label, actor.displayName),
      userId: actor.id,
      at: Date.now(),
    }))
  )
  await outdateSections(trx, 'auditLog', [atTheEnd])
}

// The entry's `changes` are a list of `{ field, from, to }`.
export const recordAction = (trx, actor, entry) =>
  insertEntries(trx, actor, [entry])

const entryOf = ({ before, after, fields, ...entry }) => ({
  ...entry,
  recordId: after.id,
  action: before ? 'changed' : 'created',
  changes: fields
    .map((field) => ({
      field,
      from: before?.[field] ?? null,
      to: after[field] ?? null,
    }))
    .filter(({ from, to }) => !isEqual(from, to)),
})

// Logs those of each change's `fields` that differ. With no `before`, the record is new.
export const recordChanges = (trx, actor, changes) =>
  insertEntries(
    trx,
    actor,
    changes.map(entryOf).filter((entry) => entry.changes.length > 0)
  )

export const recordChange = (trx, actor, change) =>
  recordChanges(trx, actor, [change])

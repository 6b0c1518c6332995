import { importColumns } from '#rules/imports.js'
import { recordChanges } from '../../audit/recordChange.js'

export function auditUpdates(trx, job, kind, updated) {
  const fields = Object.keys(importColumns[job.kind])
  return recordChanges(
    trx,
    job.admin,
    updated.map((change) => ({
      ...change,
      kind,
      label: change.after.code,
      fields,
    }))
  )
}

import { mapValues } from 'es-toolkit'
import { importColumns } from '#rules/imports.js'
import { fromThousandths } from '#rules/quantities.js'
import { entryNumberOf } from './cureRows.js'

// For each kind, its columns and their types.
export const exportColumns = {
  ...mapValues(importColumns, (columns) =>
    mapValues(columns, ({ type }) => type)
  ),
  issues: {
    capturedAt: 'plantTime',
    category: 'choice',
    severity: 'choice',
    status: 'choice',
    pressCode: 'code',
    bladderCode: 'code',
    description: 'text',
    reporterName: 'text',
    acknowledgedAt: 'plantTime',
    closedAt: 'plantTime',
    resolutionNote: 'text',
    id: 'text',
  },
}

const quantityColumns = ['minLevel', 'qty']

export function valueIn(row, column) {
  if (column === 'clientId') return entryNumberOf(row)
  return quantityColumns.includes(column)
    ? fromThousandths(row[column])
    : row[column]
}

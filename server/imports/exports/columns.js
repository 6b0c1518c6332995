import { mapValues, round } from 'es-toolkit'
import { varianceOf } from '#rules/counts.js'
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
  counts: {
    locationCode: 'code',
    status: 'choice',
    openedAt: 'plantTime',
    closedAt: 'plantTime',
    productCode: 'code',
    productName: 'text',
    unit: 'code',
    expectedQty: 'number',
    countedQty: 'number',
    variance: 'number',
    variancePercent: 'number',
    scannedByName: 'text',
    scannedAt: 'plantTime',
    sessionId: 'text',
  },
}

function countFigures(row) {
  const line = {
    expectedQty: fromThousandths(row.expectedQty),
    countedQty: fromThousandths(row.countedQty),
  }
  const { variance, variancePercent: percent } = varianceOf(line)
  return { ...line, variance, variancePercent: percent && round(percent, 2) }
}

// The values that are not exported as they are stored.
export const derivedValues = {
  products: (row) => ({ minLevel: fromThousandths(row.minLevel) }),
  stock: (row) => ({ qty: fromThousandths(row.qty) }),
  cures: (row) => ({ clientId: entryNumberOf(row) }),
  counts: countFigures,
}

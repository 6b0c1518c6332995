import { useDebouncedValue } from '@mantine/hooks'
import { mapValues, pick } from 'es-toolkit'
import { useState } from 'react'
import { useSearchParams } from 'react-router'
import useTable from '../../hooks/useTable.js'
import { labelKinds } from './labelKinds.js'

// Fills whole sheets of either paper.
const LABELS_AT_ONCE = 210

// Which labels to print. A link may name their `kind`, `firstCode` and `lastCode`.
export default function useLabels() {
  const { kind: askedKind, ...askedRange } = Object.fromEntries(
    useSearchParams()[0]
  )
  const [kind, setKind] = useState(
    Object.hasOwn(labelKinds, askedKind) ? askedKind : 'presses'
  )
  const [range, setRange] = useState(askedRange)
  const [settledRange] = useDebouncedValue(range, 200)

  const { path, filters, rangeFields = [], labelOf } = labelKinds[kind]
  const table = useTable(path, {
    ...filters,
    ...mapValues(
      pick(settledRange, rangeFields),
      (code) => code.trim() || undefined
    ),
    limit: LABELS_AT_ONCE,
  })
  const { data, isPlaceholderData } = table.query
  const labels = isPlaceholderData
    ? undefined
    : data?.items.map((record) => ({ code: record.code, ...labelOf(record) }))
  const isNarrowed = table.search || rangeFields.some((field) => range[field])

  return {
    kind,
    setKind,
    rangeFields,
    range,
    setRange,
    table,
    labels,
    isNarrowed,
  }
}

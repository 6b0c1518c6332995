import { toCsv } from '#rules/csv.js'
import { sheetLabel, sheetValue } from './cells'
import headingLines from './heading'

export default function asCsv(document) {
  const grid = (columns, rows) => [
    columns.map(sheetLabel),
    ...rows.map((row) =>
      columns.map((column) => sheetValue(document, column, row))
    ),
  ]
  return toCsv([
    ...[document.title, ...headingLines(document)].map((line) => [line]),
    [],
    ...grid(document.figures, [document.totals]),
    ...document.tables.flatMap(({ title, columns, rows }) => [
      [],
      [title],
      ...grid(columns, rows),
    ]),
  ])
}

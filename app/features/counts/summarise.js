import { differs, largestVarianceFirst } from '#rules/counts.js'

// The parts of a count's summary, in the order that they are shown.
export default function summarise({ sheet, lines }) {
  const counted = new Set(lines.map(({ productId }) => productId))
  // A line that was taken out is among the uncounted again.
  const uncounted = [...new Map([...sheet.books, ...sheet.lines]).values()]
    .filter((row) => row.expectedQty !== 0 && !counted.has(row.productId))
    .map((row) => ({ ...row, countedQty: undefined }))
  return {
    late: sheet.lateEntries,
    differing: lines.filter(differs).sort(largestVarianceFirst),
    uncounted,
    matching: lines.filter((line) => !differs(line)),
  }
}

import { differs, largestVarianceFirst } from '#rules/counts.js'
import { uncountedOf } from '../sheet/countSheet'

// The parts of a count's summary, in the order that they are shown.
export default function summarise(count) {
  const { sheet, lines } = count
  return {
    late: sheet.lateEntries,
    differing: lines.filter(differs).sort(largestVarianceFirst),
    uncounted: uncountedOf(count).map((row) => ({
      ...row,
      countedQty: undefined,
    })),
    matching: lines.filter((line) => !differs(line)),
  }
}

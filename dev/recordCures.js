import { saveAtOnce } from '#server/bulk/writeBulk.js'
import { cureParts } from '#server/cures/recordCures.js'

// What the feed does with `items`, inside a write that is already open.
export const recordCures = async (trx, items) =>
  saveAtOnce(trx, { parts: await cureParts(trx, items) })

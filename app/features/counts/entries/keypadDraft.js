import { isoTime } from '#rules/time.js'
import navigationRef from '../../../navigation/navigationRef'
import { plantNow } from '../../../services/clock'
import { askAddOrReplace, askToTakeOut } from './askAboutLine'
import { idsOf, queueEntry } from './queueWrites'
import { isClash, settleClash } from './settleClash'

// A draft is the product on the keypad. With no `scannedAt`, it is a line to correct.
export const scanDraft = (product) => ({
  product,
  scannedAt: isoTime(plantNow()),
})

export function openLine(line, setDraft) {
  if (!line.unsent?.problem) setDraft({ product: line })
  else if (isClash(line.unsent)) settleClash(line.unsent)
  else navigationRef.navigate('Outbox')
}

export const lineOf = ({ lines }, product) =>
  lines.find(({ productId }) => productId === product.productId)

async function saveScan(count, { product, scannedAt }, countedQty) {
  const { session } = count
  const line = lineOf(count, product)
  const mode = line && (await askAddOrReplace(session, line, countedQty))
  if (line && !mode) return false
  if (mode === 'keep') return true
  const replaces = mode === 'replace' ? idsOf(line.entries) : undefined
  await queueEntry(session, product, { countedQty, scannedAt, mode, replaces })
  return true
}

async function saveCorrection({ session }, { product: line }, countedQty) {
  const entry = { countedQty, mode: 'replace', replaces: idsOf(line.entries) }
  if (countedQty !== line.countedQty) await queueEntry(session, line, entry)
  return true
}

// These two give false when the user backs out of their question.
export const saveDraft = (count, draft, qty) =>
  (draft.scannedAt ? saveScan : saveCorrection)(count, draft, qty)

export async function takeOut({ session }, line) {
  if ((await askToTakeOut(line)) !== 'remove') return false
  const replaces = idsOf(line.entries)
  await queueEntry(session, line, { mode: 'remove', replaces })
  return true
}

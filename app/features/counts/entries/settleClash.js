import { entriesAfter, totalOf } from '#rules/counts.js'
import { outbox, useOutbox } from '../../../services/outbox'
import { openSheet } from '../sheet/syncSheet'
import { askAddOrReplace, askToTakeOut } from './askAboutLine'
import { idsOf } from './queueWrites'

export const isClash = ({ problem }) => problem?.code === 'already_counted'

// Gives the changes to send the entry again with, "keep", or nothing.
async function decide(session, line, bodies) {
  const mine = bodies.reduce((entries, body) => entriesAfter(entries, body), [])
  const replaces = idsOf(line.entries)
  if (mine.length === 0) {
    const answer = replaces.length > 0 ? await askToTakeOut(line) : 'keep'
    return answer === 'remove' ? { replaces } : answer
  }

  // What the author had already chosen to replace stays replaced.
  const seen = new Set(bodies.flatMap((body) => body.replaces ?? []))
  const unseen = line.entries.filter(({ clientId }) => !seen.has(clientId))
  const countedQty = totalOf(mine)
  const answer =
    unseen.length > 0
      ? await askAddOrReplace(session, { ...line, entries: unseen }, countedQty)
      : 'replace'
  if (answer === 'replace') return { mode: answer, countedQty, replaces }
  if (answer !== 'add') return answer
  return unseen.length === line.entries.length
    ? { mode: answer, countedQty }
    : { mode: 'replace', countedQty: totalOf([...unseen, ...mine]), replaces }
}

// A colleague's entry reached the server first. Asks once about all of this
// phone's refused entries for that product, and sends them again as one.
export async function settleClash({ group, body: { productId } }) {
  const { session = {}, lines } = (await openSheet(group)) ?? {}
  const known = lines?.get(productId)
  const items = useOutbox
    .getState()
    .items.filter(
      (item) =>
        isClash(item) &&
        item.group === group &&
        item.body.productId === productId
    )
  const last = items.at(-1)
  if (!last) return
  const told = last.problem.line
  const bodies = items.map((item) => item.body)
  const line = known?.revision > told.revision ? known : told
  const decision = await decide(session, line, bodies)
  if (!decision) return

  if (decision !== 'keep') {
    const scannedAt = bodies.findLast((body) => body.scannedAt)?.scannedAt
    await outbox().retry(items.pop().id, { ...decision, scannedAt })
  }
  for (const { id } of items) await outbox().discard(id)
}

import { useMemo } from 'react'
import { cureProblem } from '#rules/cures.js'
import { isoTime } from '#rules/time.js'
import { REFRESH_EVERY } from '../../config/settings'
import useAnswer from '../../hooks/useAnswer'
import { plantNow } from '../../services/clock'
import { useOutboxItems } from '../../services/outbox'
import { draftKey, putInDraft, rowKey, useDrafts } from './drafts'
import { sheetPath } from './sendSheet'

const noTotals = []
const byRow = (totals) => new Map(totals.map((total) => [rowKey(total), total]))

// Each row's `amount` is what was typed, or else what waits to be sent, or else what is recorded.
function rowsOf({ items }, draft, unsent) {
  const [typedByRow, unsentByRow] = [byRow(draft), byRow(unsent)]
  return items.map((row, index) => {
    const id = rowKey(row)
    const typed = typedByRow.get(id)
    const neighbours = [items[index - 1], items[index + 1]]
    const amount = typed ?? unsentByRow.get(id) ?? (row.source && row)
    return {
      ...row,
      id,
      typed,
      isPending: unsentByRow.has(id),
      amount,
      isBlank: !amount && row.bladderId !== null,
      problem: typed && cureProblem(typed),
      isPartOfShift: neighbours.some((other) => other?.pressId === row.pressId),
    }
  })
}

export default function useCureSheet(shift) {
  const path = sheetPath(shift)
  const query = useAnswer(path, null, { refetchInterval: REFRESH_EVERY })
  const sheet = query.data
  const draft = useDrafts((drafts) => drafts[draftKey(shift)] ?? noTotals)
  const queued = useOutboxItems('cureSheet')

  const rows = useMemo(() => {
    const unsent = queued
      .filter((item) => item.path === path)
      .flatMap(({ body }) => body.items)
    return sheet ? rowsOf(sheet, draft, unsent) : []
  }, [sheet, draft, queued, path])

  // A typed count is as of now. One left as shown is only as fresh as its source.
  function type({ pressId, bladderId, amount }, change) {
    const { count = 0, defects = 0, asOf = sheet.asOf } = amount ?? {}
    const now = isoTime(Math.max(plantNow(), Date.parse(sheet.asOf)))
    const times = { asOf: 'count' in change ? now : asOf, readAt: sheet.asOf }
    putInDraft(shift, [
      { pressId, bladderId, count, defects, ...change, ...times },
    ])
  }

  return { query, rows, draft, type }
}

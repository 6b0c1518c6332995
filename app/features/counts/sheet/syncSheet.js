import { progressOf } from '#rules/counts.js'
import { MINUTE } from '#rules/time.js'
import { api } from '../../../services/api'
import { queryClient } from '../../../services/queryClient'
import { emptySheet, withPages } from './countSheet'
import { appendPages, readPages, replacePages } from './sheetStorage'

// Book levels move with no change to the count, so all of it is read now and then.
const WHOLE_EVERY = 10 * MINUTE
const LONG_READ = 2 * MINUTE
const ROWS_PER_PAGE = 500

export const sheetKey = (id) => [`/count-sessions/${id}`, 'sheet']
export const knownSheet = (id) => queryClient.getQueryData(sheetKey(id))

const show = (id, sheet) =>
  queryClient.setQueryData(sheetKey(id), sheet, { updatedAt: sheet.readAt })

const paged = (name, rows) =>
  Array.from({ length: Math.ceil(rows.length / ROWS_PER_PAGE) }, (_, page) => ({
    [name]: rows.slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE),
  }))

// The sheet in memory, or else the stored one.
export async function openSheet(id) {
  if (knownSheet(id)) return knownSheet(id)
  const stored = withPages(emptySheet, await readPages(id))
  return knownSheet(id) ?? (stored.session && show(id, stored))
}

export async function keepPages(id, pages) {
  if (!(await openSheet(id))) return
  show(id, withPages(knownSheet(id), pages))
  await appendPages(id, pages)
}

async function keepWhole({ lines, uncounted, lateEntries, ...session }) {
  const known = knownSheet(session.id)
  // A slow answer may have been overtaken by a step, or by single lines.
  if (known && progressOf(known.session) > progressOf(session)) return
  const newer = [...(known?.lines.values() ?? [])].filter(
    ({ revision }) => revision > session.revision
  )
  const now = Date.now()
  // The session goes last: without it, pages that were stored half way are not used.
  const pages = [
    ...paged('lines', [...lines, ...newer]),
    ...paged('uncounted', uncounted),
    { session, lateEntries, readAt: now, wholeAt: now },
  ]
  show(session.id, withPages(emptySheet, pages))
  await replacePages(session.id, pages)
}

const cutShort = new Set()

// On a weak signal, a long sheet outlasts the usual timeout. One that has never
// arrived is taken to be long once a read of it has failed.
function isLong(id) {
  const sheet = knownSheet(id)
  return sheet
    ? sheet.lines.size + sheet.books.size > ROWS_PER_PAGE
    : cutShort.has(id)
}

export async function readWhole(id) {
  const patience = isLong(id) ? { timeout: LONG_READ } : undefined
  const whole = await api
    .get(`/count-sessions/${id}`, undefined, patience)
    .catch((error) => {
      cutShort.add(id)
      throw error
    })
  await keepWhole(whole)
}

async function readChanges(id, since) {
  const path = `/count-sessions/${id}/changes`
  const { lines, lateEntries, ...session } = await api.get(path, { since })
  await keepPages(id, [
    ...paged('lines', lines),
    { session, lateEntries, readAt: Date.now() },
  ])
}

export async function syncSheet(id, wholeEvery = WHOLE_EVERY) {
  const sheet = await openSheet(id)
  const isRecent = sheet && Math.abs(Date.now() - sheet.wholeAt) < wholeEvery
  await (isRecent ? readChanges(id, sheet.revision) : readWhole(id))
  return knownSheet(id)
}

import { setImmediate as letOthersRun } from 'node:timers/promises'
import { identity, orderBy } from 'es-toolkit'
import { sql } from 'kysely'
import * as z from 'zod'
import { refusal } from '#rules/errors.js'

const ROWS_PER_TURN = 200

const cursorValue = z.union([z.number(), z.string().regex(/^[^\0]*$/)])

export const encodeCursor = (values) =>
  Buffer.from(JSON.stringify(values)).toString('base64url')

export function decodeCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'))
    return z.array(cursorValue).length(length).parse(values)
  } catch {
    throw refusal('bad_cursor', { field: 'after' })
  }
}

export function beyondCursor({ after, by, order }) {
  const columns = sql.join(by.map((column) => sql.ref(column)))
  const values = sql.join(decodeCursor(after, by.length))
  return sql`(${columns}) ${order === 'desc' ? sql`<` : sql`>`} (${values})`
}

// A page's rows and one more, which tells whether another page follows.
export function selectAfter(query, page) {
  let paged = query.limit(page.limit + 1)
  page.by.forEach((column, index) => {
    paged = paged
      .select(`${column} as cursor${index}`)
      .orderBy(column, page.order)
  })
  return page.after ? paged.where(beyondCursor(page)) : paged
}

export const rowsAfter = (query, page) => selectAfter(query, page).execute()

function toPage(rows, { limit, by, toItem }) {
  const last = rows.length > limit ? rows[limit - 1] : null
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    next: last && encodeCursor(by.map((_, index) => last[`cursor${index}`])),
  }
}

// Reads `{ items, next }` for a `page` of `{ limit, after, by, order, toItem }`.
// The columns `by` must be non-null and, together, unique.
export const readPage = async (query, page) =>
  toPage(await rowsAfter(query, page), page)

// The same from queries that share no row, highest `seq` first. Each follows its
// own index, where one query with "or" would sort all their rows.
export async function readNewestOf(queries, { seq, ...asked }) {
  const page = { by: [seq], order: 'desc', ...asked }
  const heads = await Promise.all(
    queries.map((query) => rowsAfter(query, page))
  )
  return toPage(orderBy(heads.flat(), ['cursor0'], ['desc']), page)
}

// All rows, for a query that may wait long for the disk. Other requests run in between.
export async function readInTurns(query, by) {
  const rows = []
  let after
  do {
    await letOthersRun()
    const page = await readPage(query, {
      limit: ROWS_PER_TURN,
      after,
      by,
      toItem: identity,
    })
    rows.push(...page.items)
    after = page.next
  } while (after)
  return rows
}

import { orderBy } from 'es-toolkit'
import { sql } from 'kysely'
import * as z from 'zod'
import { refusal } from '#rules/errors.js'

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

function rowsAfter(query, { limit, after, by, order }) {
  let paged = query.limit(limit + 1)
  by.forEach((column, index) => {
    paged = paged.select(`${column} as cursor${index}`).orderBy(column, order)
  })
  if (after) {
    const columns = sql.join(by.map((column) => sql.ref(column)))
    const values = sql.join(decodeCursor(after, by.length))
    const beyond = order === 'desc' ? '<' : '>'
    paged = paged.where(sql`(${columns})`, beyond, sql`(${values})`)
  }
  return paged.execute()
}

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

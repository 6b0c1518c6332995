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

// Reads `{ items, next }` in the order of the columns `by`, which must be
// non-null and, together, unique.
export async function readPage(query, { limit, after, by, order, toItem }) {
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
  const rows = await paged.execute()
  const last = rows.length > limit ? rows[limit - 1] : null
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    next: last && encodeCursor(by.map((_, index) => last[`cursor${index}`])),
  }
}

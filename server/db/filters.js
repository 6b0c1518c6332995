import { sql } from 'kysely'
import { searchWords } from '#rules/text.js'

const containing = (word) => `%${word.replace(/[!%_]/g, '!$&')}%`

export const wordsOf = (q = '') => searchWords(q.replaceAll('\0', ' '))

// For `$call`: keeps rows whose folded `column` holds every word of `q`.
export const holdingWords = (column, q) => (query) =>
  wordsOf(q).reduce(
    (narrowed, word) =>
      narrowed.where(
        sql`${sql.ref(column)} like ${containing(word)} escape '!'`
      ),
    query
  )

// For `$call`: one test for each value that is given. A list means "any of".
export const matching = (valuesByColumn) => (query) =>
  Object.entries(valuesByColumn)
    .filter(([, value]) => value !== undefined)
    .reduce(
      (narrowed, [column, value]) =>
        narrowed.where(
          column,
          Array.isArray(value) ? 'in' : '=',
          typeof value === 'boolean' ? Number(value) : value
        ),
      query
    )

import { sql } from 'kysely'
import { searchWords } from '#rules/text.js'

const containing = (word) => `%${word.replace(/[!%_]/g, '!$&')}%`

export const isLike = (column, word) =>
  sql`${sql.ref(column)} like ${containing(word)} escape '!'`

// Hides `test` from the planner, which then neither follows an index for it nor guesses how many rows pass.
export const withoutIndex = (test) =>
  sql`case when ${test} then true else false end`

const positionIn = { sqlite: sql`instr`, postgres: sql`strpos` }

// Whether a row's search text holds all `words`, letter for letter.
export function holdsWords(db, words) {
  const holds = (word) =>
    sql`${positionIn[db.engine]}("searchText", ${word}) > 0`
  return withoutIndex(sql.join(words.map(holds), sql` and `))
}

export const wordsOf = (q = '') => searchWords(q.replaceAll('\0', ' '))

// For `$call`: keeps rows whose folded `column` holds every word of `q`.
export const holdingWords = (column, q) => (query) =>
  wordsOf(q).reduce(
    (narrowed, word) => narrowed.where(isLike(column, word)),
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

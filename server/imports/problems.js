import { isNil, omitBy } from 'es-toolkit'
import { english } from '#rules/english.js'
import { refusal } from '#rules/errors.js'
import { excerptOf } from '#rules/text.js'
import { validate } from '#rules/validation.js'

const MAX_PROBLEMS = 200

// What is wrong with one cell, before it is known where the cell stands.
export class Fault {
  constructor(code, params) {
    this.code = code
    this.params = params
  }
}

export const shortText = (text) => excerptOf(text.slice(0, 1000))

const problemOf = (row, column, code, { value = '', ...params } = {}) => ({
  row,
  column,
  code,
  message: english(`importProblems.${code}`, {
    ...params,
    value: shortText(value),
  }),
})

function refusalOf(problems) {
  const sorted = problems.toSorted((a, b) => a.row - b.row)
  const [{ row, column, message }] = sorted
  const place = [row && english('importProblems.row', { row }), column]
  const first = [place.filter(Boolean).join(', '), message]
  return refusal('import_refused', {
    params: { first: first.filter(Boolean).join(': ') },
    problems: sorted,
    hasMoreProblems: problems.length >= MAX_PROBLEMS,
  })
}

export const fileRefusal = (code, params, row = null) =>
  refusalOf([problemOf(row, null, code, params)])

export const limitRefusal = (code, limit) =>
  fileRefusal(code, { limit: limit.toLocaleString('en') })

// Gathers a file's problems, so that one answer names many of them.
export function createProblems() {
  const problems = []
  function keep(problem) {
    if (problems.push(problem) >= MAX_PROBLEMS) throw refusalOf(problems)
  }

  return {
    add: (row, column, code, params) =>
      keep(problemOf(row, column, code, params)),

    // Takes what a subject's own rule refused, and places it in the file.
    addRefusal: (row, column, { code, message }) =>
      keep({ row, column, code, message }),

    // Gives the row's values as `schema` reads them, or undefined if it refuses them.
    check(row, schema, input) {
      const { value, fields = {} } = validate(schema, omitBy(input, isNil))
      for (const [column, message] of Object.entries(fields)) {
        keep({ row, column, code: 'invalid', message })
      }
      return value
    },

    refuseIfAny() {
      if (problems.length > 0) throw refusalOf(problems)
    },
  }
}

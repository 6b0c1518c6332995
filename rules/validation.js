import { english, isErrorCode } from './english.js'
import { refusal } from './errors.js'

const MAX_REPORTED_FIELDS = 20

const boundCodes = {
  too_small: { string: 'too_short', array: 'too_few', number: 'too_low' },
  too_big: { string: 'too_long', array: 'too_many', number: 'too_high' },
}

// A schema names its own fault by giving an error code as its message.
function problemOf(issue) {
  if (isErrorCode(issue.message)) return [issue.message, issue.params]
  const bounds = boundCodes[issue.code]
  if (bounds) {
    if (issue.origin === 'string' && issue.minimum === 1) return ['required']
    const limit = issue.minimum ?? issue.maximum
    return [bounds[issue.origin] ?? bounds.number, { limit }]
  }
  if (issue.code !== 'custom' && (issue.input ?? '') === '') return ['required']
  if (issue.code === 'invalid_value') {
    return ['not_a_choice', { choices: issue.values.join(', ') }]
  }
  if (issue.expected === 'int') return ['not_whole']
  if (issue.expected === 'number') return ['not_a_number']
  return ['not_valid']
}

// Gives `{ value }`, or `{ fields }` with a message for each wrong field.
export function validate(schema, input, t = english) {
  const result = schema.safeParse(input)
  if (result.success) return { value: result.data }
  // This option slows every parse down, so only a wrong input pays for it.
  const { error } = schema.safeParse(input, { reportInput: true })
  const fields = {}
  for (const issue of error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    const [code, params] = problemOf(issue)
    fields[issue.path.join('.') || 'body'] ??= t(`errors.${code}`, params)
  }
  return { fields }
}

export function invalidFields(fields) {
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join(' ')
  return refusal('invalid', { fields, message })
}

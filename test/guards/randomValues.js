import seedrandom from 'seedrandom'
import { v4 as uuid } from 'uuid'
import { DAY, HOUR, isoTime } from '#rules/time.js'
import { encodeCursor } from '#server/db/paging.js'

const oddNumbers = [
  0,
  -1,
  0.5,
  0.0001,
  1e-320,
  2 ** 31,
  -(2 ** 31) - 1,
  999_999_999.999,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
]
const oddTexts = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u0301',
  '😀',
  'İß',
  '%',
  '_',
  '\\',
  '"',
  "'",
  '*',
  '(',
  '-',
  '=1+1',
  '<b>',
  'a\r\nb',
  '1,5',
  'NaN',
  'null',
  '[]',
  '{"a":1}',
  '__proto__',
  'constructor',
  '%{limit}',
  '9'.repeat(40),
  'ﷺ'.repeat(40),
  'ﷺ'.repeat(100),
  'a '.repeat(99),
  'x'.repeat(999),
]
const oddDates = [
  '0000-01-01',
  '1969-12-31',
  '2000-01-01',
  '2027-02-30',
  '2027-03-28',
  '2999-12-31',
  '9999-12-31',
]
const oddShapes = [
  null,
  true,
  [],
  {},
  [[]],
  [null],
  [{}],
  { length: 1e9 },
  { toString: 1, valueOf: 1 },
]

// Seeded values for a JSON Schema. `known` holds real values by field name, and
// a value is an odd one with the chance `oddness`.
export function randomValues(seed, known) {
  const random = seedrandom(seed)
  const chance = (share) => random() < share
  const below = (count) => Math.floor(random() * count)
  const oneOf = (choices) => choices[below(choices.length)]
  const several = (make) => Array.from({ length: oneOf([1, 1, 2, 3]) }, make)
  const bytes = (length) => Uint8Array.from({ length }, () => below(256))
  const junk = () => oneOf(oneOf([oddNumbers, oddTexts, oddShapes]))
  const recently = () =>
    isoTime(Date.now() - oneOf([0, 0, HOUR, DAY, 40 * DAY]))

  function oddValue(schema, name) {
    if (chance(0.25)) return junk()
    if (name === 'after')
      return encodeCursor(several(() => oneOf(oneOf([oddNumbers, oddTexts]))))
    if (schema.format === 'date') return oneOf(oddDates)
    if (schema.format === 'date-time')
      return `${oneOf(oddDates)}T23:59:59${oneOf(['Z', '-23:59'])}`
    if (schema.format === 'uuid') return oneOf(known.get('id'))
    if (/number|integer/.test(schema.type))
      return oneOf([...oddNumbers, schema.minimum, schema.maximum])
    return schema.type === 'string' ? oneOf(oddTexts) : junk()
  }

  function plainText({ format }, name) {
    if (
      known.has(name) &&
      chance(
        /^(clientId|code|email|employeeNo|barcode)$/.test(name) ? 0.3 : 0.9
      )
    )
      return chance(0.6) ? known.get(name)[0] : oneOf(known.get(name))
    if (format === 'uuid') return uuid({ random: bytes(16) })
    if (format === 'date') return recently().slice(0, 10)
    if (format === 'date-time') return recently()
    return name === 'email'
      ? `user${below(1e6)}@plant.example`
      : `Sample-${1000 + below(1e6)}`
  }

  function valueFor(schema, name, oddness) {
    if (schema.anyOf)
      return valueFor(
        chance(0.8) ? schema.anyOf[0] : oneOf(schema.anyOf),
        name,
        oddness
      )
    const isWhole = schema.type === 'object'
    if (chance(isWhole ? oddness / 5 : oddness)) return oddValue(schema, name)
    if (schema.enum) return oneOf(schema.enum)
    switch ([schema.type].flat()[0]) {
      case 'object':
        return Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(
              ([field]) => schema.required?.includes(field) || chance(0.35)
            )
            .map(([field, part]) => [field, valueFor(part, field, oddness)])
        )
      case 'array':
        return several(() =>
          valueFor(schema.items || schema.prefixItems[0], name, oddness)
        )
      case 'integer':
      case 'number':
        return 1 + below(3)
      case 'boolean':
        return chance(0.5)
      case 'null':
        return null
      default:
        return plainText(schema, name)
    }
  }

  return { chance, below, oneOf, several, bytes, junk, valueFor }
}

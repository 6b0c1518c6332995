import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from '#test/properties.js'
import { quantity } from './schemas/fields.js'
import { languages } from './translator.js'
import { readTypedQuantity, typedQuantityOf } from './typedQuantity.js'
import { isErrorCode } from './english.js'

const anyLanguage = fc.constantFrom(...languages)
const anyQuantity = fc
  .oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 999_999_999_999 }))
  .map((thousandths) => thousandths / 1000)

test('a typed quantity reads the same in every language', () => {
  const readings = {
    '1,5': 1.5,
    ' 1.5 ': 1.5,
    ',25': 0.25,
    '0.500': 0.5,
    '0,500': 0.5,
    '12,': 12,
    '007': 7,
    '１２': 12,
    '': 'quantity_missing',
    '-1': 'quantity_negative',
    '1,2345': 'too_many_decimals',
    '1,234.5': 'quantity_grouped',
    '1 500': 'quantity_grouped',
    '1e3': 'not_a_number',
    '1..5': 'not_a_number',
    ',': 'not_a_number',
    '01000000000': 'quantity_too_large',
  }
  for (const language of languages) {
    for (const [text, reading] of Object.entries(readings)) {
      const { qty, problem } = readTypedQuantity(text, language)
      assert.equal(qty ?? problem, reading, `"${text}" in ${language}`)
    }
  }
})

test("what could be thousands in the user's language is asked for again", () => {
  for (const [language, grouped, decimal] of [
    ['en', '1,500', '1.500'],
    ['es', '1.500', '1,500'],
    ['vi', '1.500', '1,500'],
  ]) {
    assert.equal(
      readTypedQuantity(grouped, language).problem,
      'quantity_grouped'
    )
    assert.equal(readTypedQuantity(decimal, language).qty, 1.5)
  }
})

test('a quantity that is opened and saved untouched stays the same', () => {
  fc.assert(
    fc.property(anyQuantity, anyLanguage, (qty, language) => {
      const text = typedQuantityOf(qty, language)
      assert.deepEqual(readTypedQuantity(text, language), { qty })
    }),
    { examples: [[1234.5, 'es']] }
  )
})

test('a number as its language prints it is read rightly or not at all', () => {
  const amounts = fc.oneof(anyQuantity, fc.nat(999_999))
  fc.assert(
    fc.property(amounts, anyLanguage, (amount, language) => {
      const { qty } = readTypedQuantity(
        amount.toLocaleString(language),
        language
      )
      return qty === undefined || qty === amount
    })
  )
})

test('any keys give a quantity that the server takes, or a message', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'00123456789.,- ') })
  fc.assert(
    fc.property(keys, anyLanguage, (text, language) => {
      const { qty, problem } = readTypedQuantity(text, language)
      return problem ? isErrorCode(problem) : quantity.safeParse(qty).success
    })
  )
})

import sharedLocales from '#rules/locales/index.js'
import { languages } from '#rules/translator.js'
import appLocales from '.'

const PLURAL_FORMS = ['zero', 'one', 'other']

// Each key, with the placeholders that its text takes. A plural counts as its "other" form.
function keysOf(words, path = '') {
  if (typeof words === 'string') {
    return [`${path} ${[...new Set(words.match(/%\{\w+\}/g))].sort().join('')}`]
  }
  if (
    words.other &&
    Object.keys(words).every((form) => PLURAL_FORMS.includes(form))
  ) {
    return keysOf(words.other, path)
  }
  return Object.entries(words).flatMap(([key, part]) =>
    keysOf(part, `${path}.${key}`)
  )
}

// The back office is in English only, and so are the shared words that only it shows.
const officeOnly = require('#rules/locales/en/imports.js').default

const keysIn = (language) =>
  [...sharedLocales[language], ...appLocales[language]]
    .filter((words) => words !== officeOnly)
    .flatMap((words) => keysOf(words))
    .sort()

test.each(languages.slice(1))(
  '%s has every key and placeholder of English',
  (language) => {
    const [english, translated] = [keysIn('en'), keysIn(language)]
    expect({
      missing: english.filter((key) => !translated.includes(key)),
      extra: translated.filter((key) => !english.includes(key)),
    }).toEqual({ missing: [], extra: [] })
  }
)

test('no key is defined in two files', () => {
  const keys = keysIn('en').map((key) => key.split(' ')[0])
  expect(keys.filter((key, index) => key === keys[index + 1])).toEqual([])
})

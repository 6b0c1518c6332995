import en from './locales/en/index.js'
import { createTranslator } from './translator.js'

// Apart from words.js, so that a page that only checks a form loads no other language.
const i18n = createTranslator({ en })

export const english = (key, params) => i18n.t(key, params)

export const isErrorCode = (code) =>
  Object.hasOwn(i18n.translations.en.errors, code)

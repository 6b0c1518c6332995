import sharedLocales from './locales/index.js'
import { createTranslator } from './translator.js'

const i18n = createTranslator(sharedLocales)

// Gives a `t(key, params)` over the words that the server and the screens share.
export const wordsIn = (language) => (key, params) =>
  i18n.t(key, { ...params, locale: language })

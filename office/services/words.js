import sharedWords from '#rules/locales/en/index.js'
import { createTranslator } from '#rules/translator.js'
import officeWords from '../locales/en/index.js'

const i18n = createTranslator({ en: [...sharedWords, ...officeWords] })

export const t = (key, params) => i18n.t(key, params)

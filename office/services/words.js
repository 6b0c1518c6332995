import sharedWords from '#rules/locales/en/index.js'
import { createTranslator, languages } from '#rules/translator.js'
import access from '../locales/en/access.js'
import common from '../locales/en/common.js'
import es from '../locales/es.js'
import vi from '../locales/vi.js'

const i18n = createTranslator({ en: [...sharedWords, common, access], es, vi })

export const addWords = (files) => files.forEach((en) => i18n.store({ en }))

const STAFF_PAGE = /^\/office\/(welcome|reset|forgot)\b/

const browserLanguage = navigator.languages
  .map((tag) => tag.split('-')[0])
  .find((code) => languages.includes(code))

// The pages that mail leads all staff to speak their language. The rest is in English.
export const pageLanguage = () =>
  (STAFF_PAGE.test(location.pathname) && browserLanguage) || 'en'

export const t = (key, params) =>
  i18n.t(key, { ...params, locale: pageLanguage() })

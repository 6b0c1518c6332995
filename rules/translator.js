import { I18n } from 'i18n-js'

export const languageNames = { en: 'English', es: 'Español', vi: 'Tiếng Việt' }
export const languages = Object.keys(languageNames)

// Each argument maps a language to its list of locale files.
export function createTranslator(...localeSets) {
  const i18n = new I18n({}, { enableFallback: true })
  for (const locales of localeSets) {
    for (const [language, files] of Object.entries(locales)) {
      for (const words of files) i18n.store({ [language]: words })
    }
  }
  // One pass, so that "%{name}" inside a user's own text stays as typed.
  i18n.interpolate = (_i18n, message, params) =>
    message.replace(/%\{(\w+)\}/g, (_match, name) => params[name] ?? '')
  return i18n
}

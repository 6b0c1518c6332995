import { getLocales } from 'expo-localization'
import { create } from 'zustand'
import sharedLocales from '#rules/locales/index.js'
import { createTranslator, languages } from '#rules/translator.js'
import appLocales from '../locales'

const translators = {}
const translatorOf = (language) =>
  (translators[language] ??= createTranslator({
    [language]: [...sharedLocales[language], ...appLocales[language]],
  }))

const deviceLanguage = getLocales()
  .map(({ languageCode }) => languageCode)
  .find((code) => languages.includes(code))

export const useLanguage = create(() => ({ language: deviceLanguage ?? 'en' }))

export const currentLanguage = () => useLanguage.getState().language

// The navigator draws every screen anew when the language changes.
export function t(key, params) {
  const locale = currentLanguage()
  return translatorOf(locale).t(key, { ...params, locale })
}

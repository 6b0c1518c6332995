import { getLocales } from 'expo-localization'
import { create } from 'zustand'
import sharedLocales from '#rules/locales/index.js'
import { createTranslator, languages } from '#rules/translator.js'
import appLocales from '../locales'

const i18n = createTranslator(sharedLocales, appLocales)

const deviceLanguage = getLocales()
  .map(({ languageCode }) => languageCode)
  .find((code) => languages.includes(code))

export const useLanguage = create(() => ({ language: deviceLanguage ?? 'en' }))

export const currentLanguage = () => useLanguage.getState().language

// The navigator draws every screen anew when the language changes.
export const t = (key, params) =>
  i18n.t(key, { ...params, locale: currentLanguage() })

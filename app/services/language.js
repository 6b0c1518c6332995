import AsyncStorage from '@react-native-async-storage/async-storage'
import { languageNames, languages } from '#rules/translator.js'
import { onReconnect } from '../contexts/connection'
import { currentLanguage, t, useLanguage } from '../contexts/language'
import { useSession } from '../contexts/session'
import { stopAll } from '../utils/stopAll'
import { api } from './api'
import { askWhich } from './ask'
import { storeMakingRoom } from './cacheStorage'
import { keepUser } from './session'

const KEY = 'device.language'

export async function restoreLanguage() {
  const language = await AsyncStorage.getItem(KEY)
  if (languages.includes(language)) useLanguage.setState({ language })
}

export async function askForLanguage() {
  const language = await askWhich({
    title: t('me.language'),
    options: languages.map((value) => ({ value, label: languageNames[value] })),
    current: currentLanguage(),
  })
  if (!language) return
  useLanguage.setState({ language })
  await storeMakingRoom(KEY, language)
}

// Keeps the server told, as it words this user's mail. Gives a function that stops.
export function shareLanguage() {
  function share() {
    const language = currentLanguage()
    if (useSession.getState().user?.language === language) return
    // It is tried again when the connection returns.
    api
      .patch('/me', { language })
      .then(keepUser)
      .catch(() => {})
  }
  share()
  return stopAll([useLanguage.subscribe(share), onReconnect(share)])
}

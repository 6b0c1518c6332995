import AsyncStorage from '@react-native-async-storage/async-storage'
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core'
import { DAY, HOUR, SECOND } from '#rules/time.js'
import { appVersion } from '../config/settings'
import { CACHE_PREFIX, cacheStorage } from './cacheStorage'

const PREFIX = `${CACHE_PREFIX}query`
const PAGES_KEPT = 2
// Under half of what a browser allows, which leaves the rest to the outbox.
export const MOST_CHARACTERS = 2_000_000

// The start of a long paged list. Any other answer comes back as it is.
export const firstPagesOf = (data) =>
  data?.pages?.length > PAGES_KEPT
    ? {
        pages: data.pages.slice(0, PAGES_KEPT),
        pageParams: data.pageParams.slice(0, PAGES_KEPT),
      }
    : data

export const persister = createQueryPersister({
  storage: cacheStorage,
  prefix: PREFIX,
  maxAge: 30 * DAY,
  buster: appVersion,
  serialize: ({ state, ...query }) =>
    JSON.stringify({
      ...query,
      state: { ...state, data: firstPagesOf(state.data) },
    }),
})

// Drops the answers that were read longest ago, until the rest fit.
export async function pruneAnswers() {
  const keys = await AsyncStorage.getAllKeys()
  const stored = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(PREFIX))
  )
  const newestFirst = stored
    .filter(([, text]) => text)
    .map(([key, text]) => ({
      key,
      size: text.length,
      readAt: JSON.parse(text).state.dataUpdatedAt,
    }))
    .sort((a, b) => b.readAt - a.readAt)
  let room = MOST_CHARACTERS
  const surplus = newestFirst.filter(({ size }) => (room -= size) < 0)
  if (surplus.length > 0)
    await AsyncStorage.multiRemove(surplus.map(({ key }) => key))
}

// Starts once the first screen has settled. Gives a function that stops.
export function keepAnswersPruned() {
  function prune() {
    // Should it fail, a full storage still gives way to the outbox.
    pruneAnswers().catch(() => {})
    timer = setTimeout(prune, HOUR)
  }
  let timer = setTimeout(prune, 20 * SECOND)
  return () => clearTimeout(timer)
}

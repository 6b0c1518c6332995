import { create } from 'zustand'
import { DEFAULT_RANGE_DAYS } from '#rules/reports/period.js'
import { CACHE_PREFIX, cacheStorage } from '../../../services/cacheStorage'

const KEY = `${CACHE_PREFIX}dashboardFilter`
const usual = { days: DEFAULT_RANGE_DAYS }

// `{ days }` or `{ from, to }`, with or without a `shift`. The dashboard and the reports share it.
export const useFilter = create(() => usual)

const replace = (filter) => useFilter.setState(filter, true)

export function chooseFilter(filter) {
  replace(filter)
  cacheStorage.setItem(KEY, JSON.stringify(filter))
}

// The last snapshot is stored under its filter, so an offline start needs both.
export function rememberFilter() {
  cacheStorage.getItem(KEY).then((text) => text && replace(JSON.parse(text)))
  return () => replace(usual)
}

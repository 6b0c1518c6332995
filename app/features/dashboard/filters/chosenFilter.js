import { create } from 'zustand'
import { DEFAULT_RANGE_DAYS } from '#rules/reports/period.js'
import { CACHE_PREFIX, cacheStorage } from '../../../services/cacheStorage'

const KEY = `${CACHE_PREFIX}dashboardFilter`
const usual = { days: DEFAULT_RANGE_DAYS }

// `{ days }` or `{ from, to }`, with or without a `shift`. The dashboard and the reports share it.
export const useFilter = create(() => usual)

export const chooseFilter = (filter) => useFilter.setState(filter, true)

// The last snapshot is stored under its filter, so showing it offline needs both.
export const noteSnapshotFilter = (filter) =>
  cacheStorage.setItem(KEY, JSON.stringify(filter))

// Gives whether that changed the filter.
export async function returnToSnapshotFilter() {
  const text = await cacheStorage.getItem(KEY)
  if (!text || text === JSON.stringify(useFilter.getState())) return false
  chooseFilter(JSON.parse(text))
  return true
}

export function rememberFilter() {
  returnToSnapshotFilter()
  return () => chooseFilter(usual)
}

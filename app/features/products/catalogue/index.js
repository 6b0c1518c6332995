import { useMemo, useSyncExternalStore } from 'react'
import { createStore } from 'zustand'
import { MINUTE } from '#rules/time.js'
import { may } from '#rules/permissions.js'
import { onReconnect } from '../../../contexts/connection'
import { useIsInView } from '../../../contexts/inView'
import { useSession } from '../../../contexts/session'
import { api } from '../../../services/api'
import bulkStorage from '../../../services/bulkStorage'
import { wipeAtSignOut } from '../../../services/session'
import { stopAll } from '../../../utils/stopAll'
import createCatalogue from './createCatalogue'

const SYNC_EVERY = 2 * MINUTE

const revisions = createStore(() => 0)
const ignoreChanges = () => () => {}
let current = null

export const catalogue = () =>
  (current ??= createCatalogue({
    storage: bulkStorage,
    get: api.get,
    onChange: () => revisions.setState((revision) => revision + 1),
  }))

wipeAtSignOut(() => {
  current?.close()
  current = null
})

// Gives `read(catalogue)`, anew when the catalogue or `read` changes.
// A search takes a while, so one that is out of view waits for its return.
export function useCatalogue(read) {
  const revision = useSyncExternalStore(
    useIsInView() ? revisions.subscribe : ignoreChanges,
    revisions.getState
  )
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The catalogue changes in place.
  return useMemo(() => read(catalogue()), [read, revision])
}

// Only those who work with stock carry it all.
export function syncCatalogue() {
  const { user } = useSession.getState()
  if (!user || !may(user, 'counts.enter')) return
  // A failure has already set the connection's state, and the next turn resumes.
  catalogue()
    .sync()
    .catch(() => {})
}

export function keepCatalogueFresh() {
  syncCatalogue()
  const timer = setInterval(syncCatalogue, SYNC_EVERY)
  return stopAll([() => clearInterval(timer), onReconnect(syncCatalogue)])
}

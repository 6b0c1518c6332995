import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { t } from '../../contexts/language'
import { useSession } from '../../contexts/session'
import { storeMakingRoom } from '../../services/cacheStorage'
import { toast } from '../../services/toast'

const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) =>
    storeMakingRoom(key, value).catch(() =>
      toast(t('common.deviceError'), 'error')
    ),
}

// Totals that are typed but not saved, for each user and shift. They are stored
// at every key, and like the outbox they outlast a restart and a sign-out.
export const useDrafts = create(
  persist(() => ({}), {
    name: 'drafts.cureSheets',
    storage: createJSONStorage(() => storage),
  })
)

export const draftKey = ({ date, shift }) =>
  `${useSession.getState().user?.id} ${date} ${shift}`

export const rowKey = ({ pressId, bladderId }) => `${pressId} ${bladderId}`

// Drops the totals of `rows` from a shift's draft, and adds `totals` to it.
function change(shift, rows, totals) {
  const key = draftKey(shift)
  const dropped = new Set(rows.map(rowKey))
  useDrafts.setState(({ [key]: before = [], ...others }) => {
    const draft = [
      ...before.filter((total) => !dropped.has(rowKey(total))),
      ...totals,
    ]
    return draft.length > 0 ? { ...others, [key]: draft } : others
  }, true)
}

export const putInDraft = (shift, totals) => change(shift, totals, totals)
export const dropFromDraft = (shift, rows) => change(shift, rows, [])

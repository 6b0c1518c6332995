import { notifications } from '@mantine/notifications'
import { api } from './api.js'
import { queryClient } from './queryClient.js'
import { t } from './words.js'

// Says that something was saved, and reloads what is on screen.
export function announceChange(message) {
  notifications.show({ message })
  queryClient.invalidateQueries()
}

// Creates the record under `path` if it has no id, and changes it if it has.
export async function saveRecord(path, { id }, input) {
  const saved = await (id
    ? api.patch(`${path}/${id}`, input)
    : api.post(path, input))
  announceChange(t('common.saved', { name: saved.code ?? saved.displayName }))
  return saved
}

import { notifications } from '@mantine/notifications'
import { queryClient } from './queryClient.js'

// Says that something was saved, and reloads what is on screen.
export function announceChange(message) {
  notifications.show({ message })
  queryClient.invalidateQueries()
}

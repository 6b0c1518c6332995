import { notifications } from '@mantine/notifications'
import { SECOND } from '#rules/time.js'
import { queryClient } from './queryClient.js'

// One at a time, so that quick work is not told of late.
function toast(notification) {
  notifications.clean()
  notifications.show({ withCloseButton: false, ...notification })
}

// Says that something was saved, and reloads what is on screen.
export function announceChange(message) {
  toast({ message })
  queryClient.invalidateQueries()
}

export const announceFailure = ({ message }) =>
  toast({ message, color: 'red', autoClose: 10 * SECOND })

import { leaveDates, leaveDays } from '#rules/leave.js'
import { currentLanguage, t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import { unsentLook } from '../issues/looks'

export const datesText = (message) => leaveDates(t, currentLanguage(), message)

export const daysText = (message) =>
  t('leave.days', { count: leaveDays(message) })

export function messageLook({ outboxItem, readAt }, isReceived) {
  if (outboxItem) return unsentLook(outboxItem)
  if (readAt)
    return {
      icon: 'checkmark-done',
      color: colors.good,
      label: t('leave.read'),
    }
  return isReceived
    ? { icon: 'mail-unread', color: colors.info, label: t('leave.unread') }
    : { icon: 'checkmark', color: colors.muted, label: t('leave.notReadYet') }
}

import { t } from '../../contexts/language'
import { colors, issueStatusColors, severityColors } from '../../styles/theme'

const statusIcons = {
  open: 'radio-button-on',
  acknowledged: 'eye',
  resolved: 'checkmark-circle',
  rejected: 'close-circle',
}

export const issueStatusLook = (status) => ({
  icon: statusIcons[status],
  color: issueStatusColors[status],
  label: t(`issueStatuses.${status}`),
})

export const unsentLook = ({ problem }) =>
  problem
    ? { icon: 'alert-circle', color: colors.danger, label: t('outbox.refused') }
    : { icon: 'time-outline', color: colors.amber, label: t('sync.pending') }

export const severityLook = (severity) => ({
  color: severityColors[severity],
  label: t(`severities.${severity}`),
})

export const issueTitle = ({ category, pressCode }) =>
  [pressCode, t(`issues.ofCategory.${category}`)].filter(Boolean).join(' · ')

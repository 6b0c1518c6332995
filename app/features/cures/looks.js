import { t } from '../../contexts/language'
import { formatClock, formatDayOfWeek } from '../../utils/format'

export const hoursText = ({ from, to }) =>
  `${formatClock(from)} – ${formatClock(to)}`

export const shiftName = ({ date, shift }) =>
  t('cureSheet.shift', { shift, day: formatDayOfWeek(date) })

export const bladderText = (row) =>
  [
    row.bladderCode ?? t('presses.noBladder'),
    row.isPartOfShift && hoursText(row),
  ]
    .filter(Boolean)
    .join(' · ')

export const recordedText = ({ source, count, defects }) =>
  source
    ? t('cureSheet.recorded', {
        cures: t('cureSheet.cureCount', { count }),
        defects: t('cureSheet.defectCount', { count: defects }),
      })
    : t('cureSheet.nothingRecorded')

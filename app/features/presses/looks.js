import { t } from '../../contexts/language'
import { pressStatusColors } from '../../styles/theme'
import { formatNumber } from '../../utils/format'

const icons = {
  running: 'play-circle',
  idle: 'pause-circle',
  down: 'alert-circle',
  bladder_change: 'swap-horizontal',
  maintenance: 'construct',
}

export const pressStatusLook = (status) => ({
  icon: icons[status],
  color: pressStatusColors[status],
  label: t(`pressStatuses.${status}`),
})

export const cureFigures = ({ cureCount, cureLimit }) =>
  `${formatNumber(cureCount)} / ${formatNumber(cureLimit)}`

export const bladderLine = (bladder) =>
  bladder
    ? t('presses.bladderLine', {
        code: bladder.code,
        cures: formatNumber(bladder.cureCount),
        limit: formatNumber(bladder.cureLimit),
      })
    : t('presses.noBladder')

export const noPressesYet = () => ({
  icon: 'grid-outline',
  title: t('presses.emptyTitle'),
  message: t('presses.emptyMessage'),
})

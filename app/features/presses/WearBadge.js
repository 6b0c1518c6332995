import { wearPercent } from '#rules/bladders.js'
import Badge from '../../components/Badge'
import { t } from '../../contexts/language'
import { wearColors } from '../../styles/theme'

export default function WearBadge({ bladder }) {
  if (!bladder || bladder.wear === 'ok') return null
  const label =
    bladder.wear === 'over' ? t('presses.atLimit') : `${wearPercent(bladder)}%`
  return <Badge label={label} color={wearColors[bladder.wear]} />
}

import { installObstacle } from '#rules/bladders.js'
import Row from '../../components/Row'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import { cureFigures } from './looks'

export default function SpareRow({ bladder, isChosen, onChoose }) {
  const isWorn = Boolean(installObstacle(bladder))
  const use =
    bladder.cureCount === 0 ? t('pressEdit.unused') : cureFigures(bladder)
  const note = isWorn
    ? t('pressEdit.worn', { cures: use })
    : `${bladder.size} · ${use}`
  const radio = isChosen ? 'radio-button-on' : 'radio-button-off'
  return (
    <Row
      role="radio"
      aria-label={`${bladder.code}, ${note}`}
      aria-checked={isChosen}
      disabled={isWorn}
      icon={isWorn ? 'ban' : radio}
      iconColor={isChosen ? colors.actionText : colors.muted}
      title={bladder.code}
      trailing={
        <Text variant="caption" color={isWorn ? colors.danger : colors.muted}>
          {note}
        </Text>
      }
      onPress={() => onChoose(isChosen ? null : bladder)}
    />
  )
}

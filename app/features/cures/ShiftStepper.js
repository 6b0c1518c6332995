import Stepper from '../../components/Stepper'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import useNow from '../../hooks/useNow'
import { layout } from '../../styles/theme'
import { hoursText, shiftName } from './looks'

// `shifts` are newest first.
export default function ShiftStepper({ shifts, shift, onChoose }) {
  const index = shifts.indexOf(shift)
  const progress = useNow() < Date.parse(shift.to) ? 'underWay' : 'ended'
  const stepTo = (target) => target && (() => onChoose(target))
  return (
    <Stepper
      onEarlier={stepTo(shifts[index + 1])}
      onLater={stepTo(shifts[index - 1])}>
      <Text variant="code" style={layout.centerText}>
        {shiftName(shift)}
      </Text>
      <Text variant="caption" style={layout.centerText}>
        {`${hoursText(shift)} · ${t(`cureSheet.${progress}`)}`}
      </Text>
    </Stepper>
  )
}

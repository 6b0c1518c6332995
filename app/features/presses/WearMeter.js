import Meter from '../../components/Meter'
import { wearColors } from '../../styles/theme'

export default function WearMeter({ bladder }) {
  if (!bladder) return <Meter share={0} />
  return (
    <Meter
      share={bladder.cureCount / bladder.cureLimit}
      color={wearColors[bladder.wear]}
    />
  )
}

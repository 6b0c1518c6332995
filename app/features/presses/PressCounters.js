import Counters from '../../components/Counters'
import { t } from '../../contexts/language'
import { counters } from './gridFilters'

export default function PressCounters({ presses, ...choice }) {
  const options = Object.entries(counters).map(
    ([value, { color, counts }]) => ({
      value,
      color,
      count: presses.filter(counts).length,
      label: t(`presses.counters.${value}`),
    })
  )
  return <Counters options={options} {...choice} />
}

import { memo } from 'react'
import Counters from '../../components/Counters'
import { t } from '../../contexts/language'
import { counters } from './gridFilters'

function PressCounters({ presses, value, filter }) {
  const options = Object.entries(counters).map(
    ([value, { color, counts }]) => ({
      value,
      color,
      count: presses.filter(counts).length,
      label: t(`presses.counters.${value}`),
    })
  )
  return (
    <Counters
      options={options}
      value={value}
      onChange={(counter) => filter({ counter })}
    />
  )
}

export default memo(PressCounters)

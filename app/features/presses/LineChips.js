import { memo } from 'react'
import { shallow } from 'zustand/shallow'
import FilterChips from '../../components/FilterChips'
import { t } from '../../contexts/language'
import useAllLinesChip from './useAllLinesChip'

function LineChips({ lines, value, filter }) {
  const options = [
    useAllLinesChip(),
    ...lines.map((line) => ({ value: line, label: line })),
  ]
  return (
    <FilterChips
      label={t('presses.lines')}
      options={options}
      value={value}
      onChange={(line) => filter({ line })}
    />
  )
}

export default memo(
  LineChips,
  (a, b) => a.value === b.value && shallow(a.lines, b.lines)
)

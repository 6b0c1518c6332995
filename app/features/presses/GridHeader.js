import { View } from 'react-native'
import FilterChips from '../../components/FilterChips'
import SearchField from '../../components/SearchField'
import { t } from '../../contexts/language'
import { layout } from '../../styles/theme'
import PressCounters from './PressCounters'
import ShiftMenu from './ShiftMenu'

export default function GridHeader({ grid, onOpen }) {
  const { filters, filter, lines, onLine, shown } = grid
  const lineOptions = [
    { value: null, label: t('presses.allLines') },
    ...lines.map((line) => ({ value: line, label: line })),
  ]
  return (
    <>
      <PressCounters
        presses={onLine}
        value={filters.counter}
        onChange={(counter) => filter({ counter })}
      />
      <FilterChips
        label={t('presses.lines')}
        options={lineOptions}
        value={filters.line}
        onChange={(line) => filter({ line })}
      />
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchField
            label={t('presses.search')}
            value={filters.search}
            onChange={(search) => filter({ search })}
            onSubmitEditing={() => shown.length === 1 && onOpen(shown[0])}
          />
        </View>
        <ShiftMenu />
      </View>
    </>
  )
}

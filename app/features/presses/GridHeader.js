import { View } from 'react-native'
import SearchField from '../../components/SearchField'
import { t } from '../../contexts/language'
import { layout } from '../../styles/theme'
import LineChips from './LineChips'
import PressCounters from './PressCounters'
import ShiftMenu from './ShiftMenu'

export default function GridHeader({ grid, onOpen }) {
  const { filters, filter, lines, onLine, shown } = grid
  return (
    <>
      <PressCounters presses={onLine} value={filters.counter} filter={filter} />
      <LineChips lines={lines} value={filters.line} filter={filter} />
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

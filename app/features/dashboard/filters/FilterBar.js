import { useState } from 'react'
import { View } from 'react-native'
import Chip from '../../../components/Chip'
import { t } from '../../../contexts/language'
import { layout } from '../../../styles/theme'
import RangeDialog from './RangeDialog'
import ShiftDialog from './ShiftDialog'
import { chooseFilter, useFilter } from './chosenFilter'
import { presetLabel, rangeLabel, shiftLabel } from './labels'

// Today's production date and the shifts come with the answer to `query`.
export default function FilterBar({ query, datesOnly }) {
  const filter = useFilter()
  const [open, setOpen] = useState(null)
  const scope = query.data?.scope
  const dates = filter.from ? filter : !query.isPlaceholderData && scope
  const range = dates ? rangeLabel(dates) : presetLabel(filter.days)

  const dialog = {
    filter,
    scope,
    onClose: () => setOpen(null),
    onChoose(chosen) {
      setOpen(null)
      chooseFilter(chosen)
    },
  }
  return (
    <View style={layout.wrap}>
      <Chip
        icon="calendar-outline"
        label={range}
        aria-label={`${t('dashboard.filters.dates')}: ${range}`}
        onPress={() => setOpen('range')}
      />
      {!datesOnly && (
        <Chip
          icon="time-outline"
          label={shiftLabel(filter.shift)}
          onPress={() => setOpen('shift')}
        />
      )}
      {open === 'range' && <RangeDialog {...dialog} />}
      {open === 'shift' && <ShiftDialog {...dialog} />}
    </View>
  )
}

import { useState } from 'react'
import { View } from 'react-native'
import Chip from '../../../components/Chip'
import { t } from '../../../contexts/language'
import { askWhich } from '../../../services/ask'
import { layout } from '../../../styles/theme'
import RangeDialog from './RangeDialog'
import { chooseFilter, useFilter } from './chosenFilter'
import { presetLabel, rangeLabel, shiftLabel, shiftNumbers } from './labels'

// Today's production date and the shifts come with the answer to `query`.
export default function FilterBar({ query, datesOnly }) {
  const filter = useFilter()
  const [isPickingDates, setIsPickingDates] = useState(false)
  const scope = query.data?.scope
  const dates = filter.from ? filter : !query.isPlaceholderData && scope
  const range = dates ? rangeLabel(dates) : presetLabel(filter.days)

  function chooseDates(chosen) {
    setIsPickingDates(false)
    chooseFilter(chosen)
  }

  async function pickShift() {
    const shifts = shiftNumbers(scope ?? { shiftCount: filter.shift })
    const shift = await askWhich({
      title: t('dashboard.filters.shifts'),
      options: [null, ...shifts].map((value) => ({
        value,
        label: shiftLabel(value),
      })),
      current: filter.shift ?? null,
    })
    if (shift !== undefined)
      chooseFilter({ ...filter, shift: shift ?? undefined })
  }

  return (
    <View style={[layout.wrap, datesOnly && layout.shrink]}>
      <Chip
        icon="calendar-outline"
        label={range}
        aria-label={`${t('dashboard.filters.dates')}: ${range}`}
        onPress={() => setIsPickingDates(true)}
      />
      {!datesOnly && (
        <Chip
          icon="time-outline"
          label={shiftLabel(filter.shift)}
          onPress={pickShift}
        />
      )}
      {isPickingDates && (
        <RangeDialog
          filter={filter}
          scope={scope}
          onChoose={chooseDates}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </View>
  )
}

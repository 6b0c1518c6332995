import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import dayjs from 'dayjs'
import { useState } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { currentLanguage, t } from '../contexts/language'
import { plantNow } from '../services/clock'
import { colors } from '../styles/theme'
import { dateOf } from '../utils/dateOf'
import Button from './Button'
import DateBox from './DateBox'
import Sheet from './Sheet'

// `value`, `min` and `max` are YYYY-MM-DD. They are read and written by the
// phone's own calendar, so no time zone can move them.
export default function DateField({ label, value, onChange, error, min, max }) {
  // The day that is marked in the iOS calendar, while that is open.
  const [marked, setMarked] = useState(null)

  const pickerFor = (date, onPick) => ({
    mode: 'date',
    value: dayjs(date).hour(12).toDate(),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
    onValueChange: (_event, time) => onPick(dateOf(time)),
  })

  function open() {
    const start = value || min || dateOf(plantNow())
    Keyboard.dismiss()
    if (Platform.OS === 'ios') setMarked(start)
    else DateTimePickerAndroid.open(pickerFor(start, onChange))
  }

  function confirm() {
    onChange(marked)
    setMarked(null)
  }

  return (
    <>
      <DateBox label={label} value={value} error={error} onPress={open} />
      {marked && (
        <Sheet
          title={label}
          onClose={() => setMarked(null)}
          footer={<Button label={t('common.ok')} onPress={confirm} />}>
          <DateTimePicker
            {...pickerFor(marked, setMarked)}
            display="inline"
            themeVariant="dark"
            accentColor={colors.actionText}
            locale={currentLanguage()}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } })

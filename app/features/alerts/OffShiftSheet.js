import dayjs from 'dayjs'
import Choices from '../../components/Choices'
import DateField from '../../components/DateField'
import SaveButton from '../../components/SaveButton'
import Section from '../../components/Section'
import Sheet from '../../components/Sheet'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import useForm from '../../hooks/useForm'
import useNow from '../../hooks/useNow'
import { dateOf } from '../../utils/dateOf'
import { formatClock } from '../../utils/format'
import { saveAlertSettings } from './useAlertSettings'
import useRecentShifts from './useRecentShifts'

// The next start of each shift is a day after its last one.
const nextStarts = (recentShifts, now) =>
  recentShifts
    .map(({ shift, from }) => ({ shift, start: dayjs(from).add(1, 'day') }))
    .filter(({ start }) => start.isAfter(now))
    .reverse()
    .map(({ shift, start }) => ({
      value: start.toISOString(),
      label: t(
        start.isSame(now, 'day')
          ? 'alertSettings.shiftToday'
          : 'alertSettings.shiftTomorrow',
        {
          shift,
          time: formatClock(start),
        }
      ),
    }))

export default function OffShiftSheet({ onClose }) {
  const now = useNow()
  const starts = nextStarts(useRecentShifts(), now)
  const form = useForm({
    defaults: { start: null, date: null },
    toInput: ({ start, date }) => ({
      offShiftUntil: date ? dayjs(date).toISOString() : start,
    }),
    check: ({ offShiftUntil }) =>
      Date.parse(offShiftUntil) > now
        ? null
        : { code: 'off_shift_needs_end', field: 'start' },
    save: (changes) => saveAlertSettings(changes).then(onClose),
  })
  return (
    <Sheet
      scroll
      title={t('alertSettings.offShift')}
      onClose={onClose}
      footer={
        <SaveButton
          form={form}
          icon="moon"
          label={t('alertSettings.goOffShift')}
        />
      }>
      <Text>{t('alertSettings.offShiftHelp')}</Text>
      <Section title={t('alertSettings.until')}>
        <Choices
          columns={1}
          label={t('alertSettings.until')}
          options={starts}
          {...form.field('start')}
          onChange={(start) => form.set({ start, date: null })}
        />
      </Section>
      <DateField
        label={t('alertSettings.backOn')}
        value={form.values.date}
        min={dateOf(dayjs(now).add(1, 'day'))}
        onChange={(date) => form.set({ date, start: null })}
      />
    </Sheet>
  )
}

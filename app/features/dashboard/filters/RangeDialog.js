import { View } from 'react-native'
import { rangeProblem } from '#rules/reports/period.js'
import { rangeInput } from '#rules/schemas/dashboard.js'
import Button from '../../../components/Button'
import Choices from '../../../components/Choices'
import DateField from '../../../components/DateField'
import Dialog from '../../../components/Dialog'
import { t } from '../../../contexts/language'
import useForm from '../../../hooks/useForm'
import { layout } from '../../../styles/theme'
import { presetLabel } from './labels'

// The long ones are whole weeks, as their charts are.
const presets = [1, 7, 14, 30, 13 * 7, 52 * 7]

export default function RangeDialog({ filter, scope, onChoose, onClose }) {
  const { shift } = filter
  const { from = '', to = '' } = { ...scope, ...filter }
  const form = useForm({
    defaults: { from, to },
    schema: rangeInput,
    check: rangeProblem,
    save: (dates) => onChoose({ ...dates, shift }),
  })
  const title = t('dashboard.filters.dates')
  return (
    <Dialog title={title} onClose={onClose}>
      <Choices
        label={title}
        columns={2}
        options={presets.map((value) => ({ value, label: presetLabel(value) }))}
        value={filter.days}
        onChange={(days) => onChoose({ days, shift })}
      />
      {['from', 'to'].map((name) => (
        <DateField
          key={name}
          label={t(`dashboard.filters.${name}`)}
          max={scope?.today}
          {...form.field(name)}
        />
      ))}
      <View style={layout.row}>
        <Button
          kind="outline"
          label={t('common.cancel')}
          onPress={onClose}
          style={layout.half}
        />
        <Button
          label={t('dashboard.filters.show')}
          onPress={form.submit}
          style={layout.half}
        />
      </View>
    </Dialog>
  )
}

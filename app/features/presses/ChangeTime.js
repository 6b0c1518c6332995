import { StyleSheet, View } from 'react-native'
import { MINUTE } from '#rules/time.js'
import Card from '../../components/Card'
import Chip from '../../components/Chip'
import Choices from '../../components/Choices'
import FieldError from '../../components/FieldError'
import Section from '../../components/Section'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { plantNow } from '../../services/clock'
import { evenShare, layout } from '../../styles/theme'
import { capitalised } from '../../utils/capitalised'
import { formatDuration, formatMoment } from '../../utils/format'

const FIRST_GUESS = 15 * MINUTE
const steps = [-60, -5, 5, 60].map((minutes) => minutes * MINUTE)

// When a change was really made: null for now. Large steps suit gloves better than a clock face.
// `earliest` is how far back the server said that it may go.
export default function ChangeTime({ value, onChange, error, earliest }) {
  const options = [
    { value: false, label: t('pressEdit.justNow') },
    { value: true, label: t('pressEdit.earlier') },
  ]
  const move = (step) =>
    onChange(value + step < plantNow() - MINUTE ? value + step : null)

  return (
    <Section title={t('pressEdit.when')}>
      <Choices
        columns={2}
        label={t('pressEdit.when')}
        options={options}
        value={value !== null}
        onChange={(isEarlier) =>
          onChange(isEarlier ? (value ?? plantNow() - FIRST_GUESS) : null)
        }
      />
      {value !== null && (
        <Card>
          <Text variant="code" aria-live="polite" style={layout.centerText}>
            {capitalised(formatMoment(value))}
          </Text>
          <View style={layout.wrap}>
            {steps.map((step) => (
              <Chip
                key={step}
                label={(step < 0 ? '−' : '+') + formatDuration(Math.abs(step))}
                onPress={() => move(step)}
                style={styles.step}
              />
            ))}
          </View>
        </Card>
      )}
      <FieldError message={error} />
      {error && earliest && (
        <Chip
          icon="time-outline"
          label={t('pressEdit.useEarliest', { time: formatMoment(earliest) })}
          onPress={() => onChange(Date.parse(earliest))}
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  step: { ...evenShare('20%'), paddingHorizontal: 4 },
})

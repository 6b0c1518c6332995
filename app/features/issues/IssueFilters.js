import { useState } from 'react'
import { View } from 'react-native'
import { issueStatuses, severities } from '#rules/issues.js'
import Chip from '../../components/Chip'
import FilterChips from '../../components/FilterChips'
import { t } from '../../contexts/language'
import { useMay } from '../../contexts/session'
import { askWhich } from '../../services/ask'
import { layout } from '../../styles/theme'
import PressPicker from '../presses/PressPicker'
import usePresses from '../presses/usePresses'

const severityLabel = (severity) =>
  t(severity ? `severities.${severity}` : 'issues.anySeverity')

export default function IssueFilters({ filters, filter }) {
  const seesAll = useMay('issues.readAll')
  const press = usePresses().data?.find(({ id }) => id === filters.pressId)
  const [isPickingPress, setIsPickingPress] = useState(false)
  const statusOptions = [
    { value: null, label: t('common.all') },
    ...issueStatuses.map((value) => ({
      value,
      label: t(`issueStatuses.${value}`),
    })),
  ]

  async function pickSeverity() {
    const severity = await askWhich({
      title: t('issues.severity'),
      options: [...severities, null].reverse().map((value) => ({
        value,
        label: severityLabel(value),
      })),
      current: filters.severity,
    })
    if (severity !== undefined) filter({ severity })
  }

  return (
    <>
      <FilterChips
        label={t('issues.status')}
        options={statusOptions}
        value={filters.status}
        onChange={(status) => filter({ status })}
      />
      {seesAll && (
        <View style={layout.row}>
          <Chip
            icon="flame-outline"
            label={
              filters.severity
                ? severityLabel(filters.severity)
                : t('issues.severity')
            }
            style={layout.fill}
            selected={Boolean(filters.severity)}
            onPress={pickSeverity}
          />
          <Chip
            icon="grid-outline"
            label={press?.code ?? t('presses.press')}
            style={layout.fill}
            selected={Boolean(press)}
            onPress={() => setIsPickingPress(true)}
          />
        </View>
      )}
      {isPickingPress && (
        <PressPicker
          noneLabel={t('issues.anyPress')}
          onPick={(pressId) => filter({ pressId })}
          onClose={() => setIsPickingPress(false)}
        />
      )}
    </>
  )
}

import Button from '../../../components/Button'
import Section from '../../../components/Section'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import { api } from '../../../services/api'
import { shareCsv } from '../../../services/share'
import { scopeLabel } from '../filters/labels'
import useDashboard from '../useDashboard'
import useSharing from './useSharing'

// Excel needs the byte-order mark, which reading an answer as text can drop.
const markedAsUtf8 = (text) => text.replace(/^\ufeff?/, '\ufeff')

function ExportButton({ kind, from, to }) {
  const sharing = useSharing(async () => {
    const text = await api.get(`/exports/${kind}`, { format: 'csv', from, to })
    await shareCsv(`${kind}-records_${from}_${to}`, markedAsUtf8(text))
  })
  return (
    <Button
      compact
      kind="outline"
      icon="share-outline"
      label={t(`reports.records.${kind}`)}
      {...sharing}
    />
  )
}

// The records themselves, for the dashboard's dates.
export default function RecordExports() {
  const { data, isPlaceholderData } = useDashboard()
  if (!data || isPlaceholderData) return null
  const { from, to } = data.scope
  return (
    <Section title={t('reports.records.title')}>
      <Text variant="caption">{scopeLabel({ from, to })}</Text>
      <ExportButton kind="issues" from={from} to={to} />
      <ExportButton kind="counts" from={from} to={to} />
    </Section>
  )
}

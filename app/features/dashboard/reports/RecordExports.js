import Button from '../../../components/Button'
import Section from '../../../components/Section'
import { t } from '../../../contexts/language'
import { api } from '../../../services/api'
import { shareCsv } from '../../../services/share'
import FilterBar from '../filters/FilterBar'
import useDashboard from '../useDashboard'
import useSharing from './useSharing'

// Excel needs the byte-order mark, which reading an answer as text can drop.
const markedAsUtf8 = (text) => text.replace(/^\ufeff?/, '\ufeff')

function ExportButton({ kind, scope }) {
  const sharing = useSharing(async () => {
    const { from, to } = scope
    const text = await api.get(`/exports/${kind}`, { format: 'csv', from, to })
    await shareCsv(`${kind}-records_${from}_${to}`, markedAsUtf8(text))
  })
  return (
    <Button
      compact
      kind="outline"
      icon="share-outline"
      label={t(`reports.records.${kind}`)}
      disabled={!scope}
      {...sharing}
    />
  )
}

// The records themselves, for the dashboard's dates.
export default function RecordExports() {
  const query = useDashboard()
  const scope = !query.isPlaceholderData && query.data?.scope
  return (
    <Section
      title={t('reports.records.title')}
      aside={<FilterBar datesOnly query={query} />}>
      <ExportButton kind="issues" scope={scope} />
      <ExportButton kind="counts" scope={scope} />
    </Section>
  )
}

import { useState } from 'react'
import Segments from '../../../components/Segments'
import { t } from '../../../contexts/language'
import ReportView from '../reports/ReportView'

const today = { days: 1 }

// The rows behind one bar, or else behind both figures of the output card.
export default function OutputScreen({ route: { params } }) {
  const [view, setView] = useState('today')
  if (params?.from) return <ReportView kind="output" fixedFilter={params} />
  return (
    <ReportView
      kind="output"
      fixedFilter={view === 'today' ? today : null}
      underHeader={
        <Segments
          options={['today', 'thisRange'].map((value) => ({
            value,
            label: t(`dashboard.filters.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      }
    />
  )
}

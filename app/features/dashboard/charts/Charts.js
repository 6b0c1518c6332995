import { memo, useMemo } from 'react'
import EmptyState from '../../../components/EmptyState'
import { t } from '../../../contexts/language'
import CuresChart from './CuresChart'
import DefectChart from './DefectChart'
import chartData from './chartData'

function Charts({ dashboard }) {
  const data = useMemo(() => chartData(dashboard), [dashboard])
  if (data.bars.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title={t('reports.output.empty')}
        message={t('reports.output.emptyHelp')}
      />
    )
  }
  return (
    <>
      <CuresChart data={data} total={dashboard.kpis.output} />
      <DefectChart data={data} overall={dashboard.kpis.defectPercent} />
    </>
  )
}

export default memo(Charts)

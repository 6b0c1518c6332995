import { useMemo } from 'react'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import useAnswer from '../../../hooks/useAnswer'
import { reportDocument, reportKinds } from '../documents/reports'
import FilterBar from '../filters/FilterBar'
import { useFilter } from '../filters/chosenFilter'
import { scopeLabel } from '../filters/labels'
import DocumentScreen from './DocumentScreen'

// Follows the dashboard's filter, unless it is given a `fixedFilter`.
export default function ReportView({ kind, fixedFilter, underHeader }) {
  const chosenFilter = useFilter()
  const query = useAnswer(`/reports/${kind}`, fixedFilter ?? chosenFilter)
  const report = query.data
  const document = useMemo(
    () => report && reportDocument(kind, report),
    [kind, report]
  )
  const fixedScope = report && (
    <Text variant="strong">{scopeLabel(report.scope)}</Text>
  )
  return (
    <DocumentScreen
      title={t(`reports.${kind}.title`)}
      underHeader={underHeader}
      query={query}
      document={document}
      controls={fixedFilter ? fixedScope : <FilterBar query={query} />}
      empty={{
        icon: reportKinds[kind].icon,
        title: t(`reports.${kind}.empty`),
        message: t(`reports.${kind}.emptyHelp`),
      }}
    />
  )
}

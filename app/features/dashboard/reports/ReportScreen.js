import ReportView from './ReportView'

export default function ReportScreen({ route }) {
  return <ReportView kind={route.params.kind} />
}

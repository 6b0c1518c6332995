import DashboardPane from './DashboardPane'
import UpdatedAt from './UpdatedAt'
import { reportKinds } from './documents/reports'
import { rememberFilter } from './filters/chosenFilter'
import HandoverScreen from './reports/HandoverScreen'
import ReportMenuScreen from './reports/ReportMenuScreen'
import ReportScreen from './reports/ReportScreen'
import OpenIssuesScreen from './rows/OpenIssuesScreen'
import OutputScreen from './rows/OutputScreen'
import StoppedPressesScreen from './rows/StoppedPressesScreen'

const route = (name, path, component, permission = 'dashboard.read') => ({
  name,
  path,
  component,
  permission,
})

export default {
  panes: [
    {
      tab: 'Dashboard',
      name: 'dashboard',
      component: DashboardPane,
      Actions: UpdatedAt,
    },
  ],
  routes: [
    route('Output', 'dashboard/output', OutputScreen),
    route('StoppedPresses', 'dashboard/presses', StoppedPressesScreen),
    route('OpenIssues', 'dashboard/issues', OpenIssuesScreen),
    route('Reports', 'reports', ReportMenuScreen),
    route(
      'Report',
      `reports/:kind(${Object.keys(reportKinds).join('|')})`,
      ReportScreen
    ),
    route('Handover', 'handover', HandoverScreen, 'handover.read'),
  ],
  whileSignedIn: rememberFilter,
}

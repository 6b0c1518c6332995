import { refresh } from '../../services/queryClient'
import WorkActions from '../presses/WorkActions'
import IssueListPane from './IssueListPane'
import IssueScreen from './IssueScreen'
import ReportIssueScreen from './ReportIssueScreen'
import { issueTitle } from './looks'
import { pendingIssueOf } from './useIssues'

export default {
  panes: [
    {
      tab: 'Work',
      name: 'issues',
      component: IssueListPane,
      Actions: WorkActions,
    },
  ],
  routes: [
    {
      name: 'ReportIssue',
      path: 'report-issue',
      component: ReportIssueScreen,
      permission: 'issues.report',
    },
    {
      name: 'Issue',
      path: 'issues/:id',
      component: IssueScreen,
      permission: 'issues.read',
    },
  ],
  outboxKinds: {
    issue: {
      icon: 'warning-outline',
      describe: (item) => ({
        title: issueTitle(pendingIssueOf(item)),
        caption: item.body.description,
      }),
      onDelivered: () => refresh('/issues', '/presses/'),
      fix: (item, navigation) =>
        navigation.navigate('ReportIssue', { outboxId: item.id }),
    },
  },
}

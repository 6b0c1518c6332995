import { tabsFor } from '#rules/permissions.js'
import { featurePanes } from '../features'
import MePane from '../screens/MePane'

const panes = [...featurePanes, { tab: 'Me', name: 'me', component: MePane }]

const icons = {
  Dashboard: 'stats-chart',
  Work: 'construct',
  Inventory: 'cube',
  Users: 'people',
  Alerts: 'notifications',
  Me: 'person',
}

export const tabsOf = (user) =>
  tabsFor(user)
    .map((key) => ({
      key,
      icon: icons[key],
      panes: panes.filter(({ tab }) => tab === key),
    }))
    .filter((tab) => tab.panes.length > 0)

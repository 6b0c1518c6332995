import { filled, tap } from './steps.js'

const path = '/?pane=dashboard'
const starting = (words) => new RegExp(`^${words}`)

export default [
  { name: 'dashboard', path },
  {
    name: 'bar',
    path,
    states: filled,
    reach: (phone, { t }) =>
      phone.tap(starting(t('dashboard.charts.cures.shift')), 'img'),
  },
  {
    name: 'date-range',
    path,
    states: filled,
    reach: (phone, { t }) => phone.tap(starting(t('dashboard.filters.dates'))),
  },
  {
    name: 'shift',
    path,
    states: filled,
    reach: tap('dashboard.filters.allShifts'),
  },
  { name: 'output', path: '/dashboard/output' },
  { name: 'stopped-presses', path: '/dashboard/presses' },
  { name: 'open-issues', path: '/dashboard/issues' },
  { name: 'low-stock', path: '/low-stock' },
  { name: 'reports', path: '/reports' },
  { name: 'handover', path: '/handover' },
  { name: 'downtime', path: '/reports/downtime' },
  { name: 'bladder-life', path: '/reports/bladder-life' },
  { name: 'issue-report', path: '/reports/issues' },
]

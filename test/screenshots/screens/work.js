const ofARecord = ['filled', 'failing', 'offline']
const pressPath = ({ presses }) => `/presses/${presses['P-12'].id}`

export default [
  { name: 'presses', path: '/?pane=presses' },
  { name: 'press', path: pressPath, states: ofARecord },
  {
    name: 'edit-press',
    path: (plant) => `${pressPath(plant)}/edit`,
    states: ['filled', 'offline'],
    reach: (phone, { t }) => phone.choose(t('pressEdit.scrap')),
  },
  { name: 'issues', path: '/?pane=issues' },
  { name: 'leave', path: '/?pane=leave' },
]

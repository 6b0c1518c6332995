export default [
  { name: 'alerts', path: '/?pane=alerts' },
  {
    name: 'my-lines',
    path: '/?pane=me',
    states: ['filled', 'empty'],
    reach: (phone, { t }) => phone.tap(new RegExp(t('alertSettings.myLines'))),
  },
  {
    name: 'off-shift',
    path: '/?pane=me',
    states: ['filled'],
    reach: (phone, { t }) => phone.tap(t('alertSettings.offShift'), 'switch'),
  },
]

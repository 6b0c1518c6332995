export default [{ name: 'alerts', path: '/?pane=alerts' }]

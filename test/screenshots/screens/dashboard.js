export default [{ name: 'dashboard', path: '/?pane=dashboard' }]

export default [
  { name: 'search', path: '/?pane=search' },
  { name: 'counts', path: '/?pane=counts' },
]

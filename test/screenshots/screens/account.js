const signedOut = { login: null, states: ['filled'] }

export default [
  { name: 'sign-in', path: '/sign-in', ...signedOut },
  { name: 'forgot-password', path: '/forgot-password', ...signedOut },
  { name: 'server', path: '/server', ...signedOut },
  { name: 'me', path: '/?pane=me' },
  { name: 'password', path: '/password', states: ['filled'] },
  { name: 'outbox', path: '/outbox', states: ['empty', 'offline'] },
  { name: 'users', path: '/?pane=users', login: 'admin' },
]

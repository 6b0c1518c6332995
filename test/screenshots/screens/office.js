export default [
  { name: 'sign-in', path: '/office/', login: null, states: ['filled'] },
  { name: 'home', path: '/office/' },
  { name: 'users', path: '/office/users' },
]

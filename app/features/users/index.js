import UserListPane from './UserListPane'

export default {
  panes: [{ tab: 'Users', name: 'users', component: UserListPane }],
}

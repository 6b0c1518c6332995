import { may } from '#rules/permissions.js'
import { featureRoutes } from '../features'
import ForgotPasswordScreen from '../screens/ForgotPasswordScreen'
import OutboxScreen from '../screens/OutboxScreen'
import PasswordScreen from '../screens/PasswordScreen'
import ServerScreen from '../screens/ServerScreen'
import SignInScreen from '../screens/SignInScreen'
import HomeScreen from './HomeScreen'

const signedOutRoutes = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    component: ForgotPasswordScreen,
  },
  { name: 'Server', path: 'server', component: ServerScreen },
]

const firstPasswordRoute = {
  name: 'FirstPassword',
  path: 'first-password',
  component: PasswordScreen,
}

const signedInRoutes = [
  { name: 'Home', path: '', component: HomeScreen },
  { name: 'Outbox', path: 'outbox', component: OutboxScreen },
  { name: 'Password', path: 'password', component: PasswordScreen },
  ...featureRoutes,
]

export const allRoutes = [
  ...signedOutRoutes,
  firstPasswordRoute,
  ...signedInRoutes,
]

export function routesFor(user) {
  if (!user) return signedOutRoutes
  if (user.mustChangePassword) return [firstPasswordRoute]
  return signedInRoutes.filter(
    ({ permission }) => !permission || may(user, permission)
  )
}

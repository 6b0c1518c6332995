import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useShallow } from 'zustand/react/shallow'
import { linkPrefix } from '../config/settings'
import { useSession } from '../contexts/session'
import useSignedInWork from '../hooks/useSignedInWork'
import { navigationTheme } from '../styles/theme'
import ScreenFrame, { screenOptions } from './ScreenFrame'
import navigationRef from './navigationRef'
import { allRoutes, routesFor } from './routes'

const Stack = createNativeStackNavigator()

const linking = {
  prefixes: [linkPrefix],
  config: {
    initialRouteName: 'Home',
    screens: Object.fromEntries(
      allRoutes.map(({ name, path }) => [name, path])
    ),
  },
}
const documentTitle = { enabled: false }
const screenLayout = ({ children }) => <ScreenFrame>{children}</ScreenFrame>

export default function RootNavigator() {
  const routes = useSession(useShallow(({ user }) => routesFor(user)))
  useSignedInWork()
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={documentTitle}>
      <Stack.Navigator
        // A link from a mail opens once its reader has signed in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={screenOptions}
        screenLayout={screenLayout}>
        {routes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}

import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Fragment } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { linkPrefix } from '../config/settings'
import { useLanguage } from '../contexts/language'
import { useSession } from '../contexts/session'
import useSignedInWork from '../hooks/useSignedInWork'
import { navigationTheme } from '../styles/theme'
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
// Screen draws the header, as the sync strip and the segments hang from it.
const screenOptions = { headerShown: false }

export default function RootNavigator() {
  const routes = useSession(useShallow(({ user }) => routesFor(user)))
  const { language } = useLanguage()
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
        screenLayout={({ children }) => (
          <Fragment key={language}>{children}</Fragment>
        )}>
        {routes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}

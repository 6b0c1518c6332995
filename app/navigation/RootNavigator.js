import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Fragment } from 'react'
import { linkPrefix } from '../config/settings'
import { useLanguage } from '../contexts/language'
import { useUser } from '../contexts/session'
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
  const user = useUser()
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
        {routesFor(user).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}

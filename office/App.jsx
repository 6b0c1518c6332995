import { useQuery } from '@tanstack/react-query'
import { lazy } from 'react'
import { Route, Routes } from 'react-router'
import LoadState from './components/LoadState.jsx'
import PageLoader from './components/PageLoader.jsx'
import ChoosePasswordScreen from './screens/ChoosePasswordScreen.jsx'
import FirstPasswordScreen from './screens/FirstPasswordScreen.jsx'
import ForgotScreen from './screens/ForgotScreen.jsx'
import SignInScreen from './screens/SignInScreen.jsx'
import { useToken } from './services/token.js'

// Invitations are opened on phones, which should not wait for these.
const Shell = lazy(() => import('./components/Shell.jsx'))
const SetupScreen = lazy(() => import('./screens/SetupScreen.jsx'))

function AdminPages() {
  const token = useToken()
  const me = useQuery({ queryKey: ['/me'], enabled: Boolean(token) })
  if (!token) return <SignInScreen />
  if (!me.data) return <LoadState query={me} />
  if (me.data.mustChangePassword) return <FirstPasswordScreen user={me.data} />
  return <Shell user={me.data} />
}

export default function App() {
  return (
    <PageLoader>
      <Routes>
        <Route path="/setup" element={<SetupScreen />} />
        <Route
          path="/welcome"
          element={<ChoosePasswordScreen occasion="welcome" />}
        />
        <Route
          path="/reset"
          element={<ChoosePasswordScreen occasion="reset" />}
        />
        <Route path="/forgot" element={<ForgotScreen />} />
        <Route path="*" element={<AdminPages />} />
      </Routes>
    </PageLoader>
  )
}

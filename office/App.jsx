import { lazy } from 'react'
import { Route, Routes } from 'react-router'
import PageLoader from './components/PageLoader.jsx'
import ChoosePasswordScreen from './screens/ChoosePasswordScreen.jsx'
import SignInScreen from './screens/SignInScreen.jsx'
import { useToken } from './services/token.js'

// Invitations are opened on phones, which should not wait for these.
const AdminPages = lazy(() => import('./navigation/AdminPages.jsx'))
const ForgotScreen = lazy(() => import('./screens/ForgotScreen.jsx'))
const SetupScreen = lazy(() => import('./screens/SetupScreen.jsx'))

export default function App() {
  const token = useToken()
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
        <Route
          path="*"
          element={token ? <AdminPages key={token} /> : <SignInScreen />}
        />
      </Routes>
    </PageLoader>
  )
}

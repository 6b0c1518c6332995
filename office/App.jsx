import { lazy } from 'react'
import { Route, Routes } from 'react-router'
import PageLoader from './components/PageLoader.jsx'
import SignInScreen from './screens/SignInScreen.jsx'
import { useToken } from './services/token.js'

const AdminPages = lazy(() => import('./navigation/AdminPages.jsx'))
const ChoosePasswordScreen = lazy(
  () => import('./screens/ChoosePasswordScreen.jsx')
)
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

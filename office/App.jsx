import { useQuery } from '@tanstack/react-query'
import { Navigate, Route, Routes } from 'react-router'
import LoadState from './components/LoadState.jsx'
import Shell from './components/Shell.jsx'
import { menu } from './features/index.js'
import ChoosePasswordScreen from './screens/ChoosePasswordScreen.jsx'
import FirstPasswordScreen from './screens/FirstPasswordScreen.jsx'
import ForgotScreen from './screens/ForgotScreen.jsx'
import SetupScreen from './screens/SetupScreen.jsx'
import SignInScreen from './screens/SignInScreen.jsx'
import { useToken } from './services/token.js'

const pages = Object.values(menu).flat()

function AdminPages() {
  const token = useToken()
  const me = useQuery({ queryKey: ['/me'], enabled: Boolean(token) })
  if (!token) return <SignInScreen />
  if (!me.data) return <LoadState query={me} />
  if (me.data.mustChangePassword) return <FirstPasswordScreen />
  return (
    <Shell user={me.data}>
      <Routes>
        {pages.map(({ path, Component }) => (
          <Route key={path} path={path} element={<Component />} />
        ))}
        <Route path="*" element={<Navigate to="/" replace />} />
      </Routes>
    </Shell>
  )
}

export default function App() {
  return (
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
  )
}

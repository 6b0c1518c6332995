import '@fontsource/fauna-one/400.css'
import '@fontsource/inter/400.css'
import '@fontsource/inter/600.css'
import './screens/firstStyles.css'
import './theme.css'
import { MantineProvider } from '@mantine/core'
import { createRoot } from 'react-dom/client'
import { BrowserRouter } from 'react-router'
import App from './App.jsx'
import { cssVariables, theme } from './theme.js'

createRoot(document.getElementById('root')).render(
  <MantineProvider
    theme={theme}
    cssVariablesResolver={cssVariables}
    forceColorScheme="dark">
    <BrowserRouter basename="/office">
      <App />
    </BrowserRouter>
  </MantineProvider>
)

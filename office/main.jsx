import '@fontsource/fauna-one/400.css'
import '@fontsource/inter/400.css'
import '@fontsource/inter/600.css'
import '@mantine/core/styles.css'
import '@mantine/notifications/styles.css'
import './theme.css'
import { MantineProvider } from '@mantine/core'
import { Notifications } from '@mantine/notifications'
import { QueryClientProvider } from '@tanstack/react-query'
import { createRoot } from 'react-dom/client'
import { BrowserRouter } from 'react-router'
import App from './App.jsx'
import { queryClient } from './services/queryClient.js'
import { cssVariables, theme } from './theme.js'

createRoot(document.getElementById('root')).render(
  <MantineProvider
    theme={theme}
    cssVariablesResolver={cssVariables}
    forceColorScheme="dark">
    <QueryClientProvider client={queryClient}>
      <Notifications position="bottom-center" containerWidth={360} limit={2} />
      <BrowserRouter basename="/office">
        <App />
      </BrowserRouter>
    </QueryClientProvider>
  </MantineProvider>
)

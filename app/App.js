import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { PaperProvider, Portal } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import ErrorBoundary from './components/ErrorBoundary'
import Icon from './components/Icon'
import QuestionHost from './components/QuestionHost'
import ToastHost from './components/ToastHost'
import useStartUp from './hooks/useStartUp'
import GestureRoot from './navigation/GestureRoot'
import RootNavigator from './navigation/RootNavigator'
import LockGate from './screens/LockGate'
import { queryClient } from './services/queryClient'
import { layout, paperTheme } from './styles/theme'

const paperSettings = { icon: (props) => <Icon {...props} /> }

export default function App() {
  const isReady = useStartUp()
  return (
    <GestureRoot style={layout.canvas}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <StatusBar style="light" />
            <LockGate>
              <Portal.Host>
                <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
                <QuestionHost />
              </Portal.Host>
              <ToastHost />
            </LockGate>
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  )
}

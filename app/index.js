import { registerRootComponent } from 'expo'
import App from './App'
import catchUpOnAlerts from './features/alerts/catchUpOnAlerts'
import { defineCatchUp } from './services/push/catchUpTask'

defineCatchUp(catchUpOnAlerts)
registerRootComponent(App)

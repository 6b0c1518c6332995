import EditPressScreen from './EditPressScreen'
import PressGridPane from './PressGridPane'
import PressScreen from './PressScreen'
import WorkActions from './WorkActions'
import { keepGridCurrent } from './gridCache'

export default {
  panes: [
    {
      tab: 'Work',
      name: 'presses',
      component: PressGridPane,
      Actions: WorkActions,
    },
  ],
  routes: [
    {
      name: 'Press',
      path: 'presses/:id',
      component: PressScreen,
      permission: 'issues.read',
    },
    {
      name: 'EditPress',
      path: 'presses/:id/edit',
      component: EditPressScreen,
      permission: 'presses.edit',
    },
  ],
  whileSignedIn: keepGridCurrent,
}

import BladderScreen from './BladderScreen'
import BladdersDueScreen from './BladdersDueScreen'
import CureSheetScreen from './CureSheetScreen'
import { sheetOutboxKind } from './sendSheet'

export default {
  routes: [
    {
      name: 'Bladder',
      path: 'bladders/:id',
      component: BladderScreen,
      permission: 'issues.read',
    },
    {
      name: 'BladdersDue',
      path: 'bladders-due',
      component: BladdersDueScreen,
      permission: 'issues.read',
    },
    {
      name: 'CureSheet',
      path: 'cure-sheet',
      component: CureSheetScreen,
      permission: 'cures.record',
    },
  ],
  outboxKinds: { cureSheet: sheetOutboxKind },
}

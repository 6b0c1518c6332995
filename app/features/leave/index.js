import { t } from '../../contexts/language'
import { refresh } from '../../services/queryClient'
import WorkActions from '../presses/WorkActions'
import LeaveMessageScreen from './LeaveMessageScreen'
import LeavePane from './LeavePane'
import NewLeaveMessageScreen from './NewLeaveMessageScreen'
import { datesText } from './looks'

export default {
  panes: [
    { tab: 'Work', name: 'leave', component: LeavePane, Actions: WorkActions },
  ],
  routes: [
    {
      name: 'NewLeaveMessage',
      path: 'new-leave-message',
      component: NewLeaveMessageScreen,
      permission: 'leave.send',
    },
    {
      name: 'LeaveMessage',
      path: 'leave-messages/:id',
      component: LeaveMessageScreen,
      permission: 'leave.send',
    },
  ],
  outboxKinds: {
    leave: {
      icon: 'calendar-outline',
      describe: ({ body }) => ({
        title: `${t('panes.leave')} · ${datesText(body)}`,
        caption: body.text,
      }),
      onDelivered: () => refresh('/leave-messages'),
      fix: (item, navigation) =>
        navigation.navigate('NewLeaveMessage', { outboxId: item.id }),
    },
  },
}

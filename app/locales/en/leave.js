export default {
  panes: {
    leave: 'Leave',
  },
  dateField: {
    choose: 'Choose a date',
  },
  leave: {
    title: 'Leave message',
    write: 'New message',
    received: {
      name: 'Received',
      emptyMessage:
        'When someone in your team will be away, their message shows here.',
    },
    sent: {
      name: 'Sent',
      emptyMessage:
        'Tell your supervisor which days you will be away, and see here when they have read it.',
    },
    emptyTitle: 'No leave messages',
    to: 'To %{name}',
    firstDay: 'First day',
    lastDay: 'Last day',
    days: {
      one: '1 day',
      other: '%{count} days',
    },
    away: 'Away for %{days}',
    message: 'Message',
    placeholder: 'What should your supervisor know?',
    send: 'Send message',
    saved: 'Message saved',
    noSupervisorHelp: 'Ask the information department to assign you one.',
    unread: 'Unread',
    notReadYet: 'Not read yet',
    read: 'Read',
    markRead: 'Mark as read',
  },
}

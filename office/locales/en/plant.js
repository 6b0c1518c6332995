export default {
  plant: {
    intro:
      "The plant's name, its working day, and how long an alert may go unanswered.",
    general: 'General',
    time: 'Time zone and shifts',
    timeHelp:
      'A production day starts with shift 1, and each shift lasts until the next one starts. Once cures are recorded, a change applies from the next production day, and past figures stay as they are.',
    shiftCount: 'Shifts a day',
    shiftStart: 'Shift %{shift} starts',
    pending:
      'These apply from the production day of %{date}. Today ends as it was planned.',
    alerts: 'Unanswered alerts',
    alertsHelp:
      'A critical issue that nobody acknowledges is mailed, and then goes up to managers and executives. A stopped press whose alert nobody reads is mailed too.',
    delays: {
      mail: 'Send mail after',
      managers: 'Tell managers after',
      executives: 'Tell executives after',
    },
    minutes: 'min',
  },
}

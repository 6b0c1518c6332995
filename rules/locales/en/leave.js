export default {
  errors: {
    no_supervisor: 'No supervisor assigned',
    leave_ends_early: 'The last day must be on or after the first day.',
    leave_too_early: 'This date is before the year 2000. Check the year.',
  },
  leaveDates: {
    day: 'D',
    dayAndMonth: 'D MMMM',
    whole: 'D MMMM YYYY',
    range: '%{from} to %{to}',
  },
}

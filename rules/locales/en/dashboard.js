export default {
  errors: {
    range_backwards: 'The range ends before it starts.',
    range_too_long: 'Choose a range of at most %{limit} days (three years).',
    date_out_of_reach: 'Must be a date from the year 2000 to 2999.',
    handover_too_early: 'This shift has not begun, so it has no handover yet.',
  },
}

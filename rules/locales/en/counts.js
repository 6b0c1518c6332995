export default {
  errors: {
    already_counted:
      '%{productName} is already counted. Add to it, or replace it.',
    count_already_open: '%{locationName} is already being counted.',
    count_changed:
      'The count changed while you were reviewing it. Check it again before you close it.',
    count_is_open: 'This count has not been submitted.',
    count_is_closed: 'This count is already closed.',
    count_is_discarded: 'This count was discarded.',
    count_full:
      'A count holds at most %{limit} lines. Close it, and count the rest in a new one.',
    line_full:
      'A line sums at most %{limit} entries. Replace them with their total.',
    location_not_in_use: 'This location does not exist, or is retired.',
    no_such_product: 'This product does not exist.',
    quantity_missing: 'Type the quantity. If there is none, type 0.',
    quantity_negative: 'A counted quantity cannot be negative.',
    quantity_grouped:
      'Type it without a thousands mark: 1500, or 1.5 for one and a half.',
    quantity_too_large: 'A quantity can be at most 999,999,999.999.',
  },
}

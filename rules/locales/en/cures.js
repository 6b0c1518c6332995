export default {
  errors: {
    defects_over_cures: 'There cannot be more defects than cures.',
    cure_in_future: 'This time is more than 5 minutes ahead. Check the clock.',
    shift_not_begun: 'This shift had not begun when the sheet was opened.',
    not_on_sheet: 'That is not what this press held during the shift.',
    row_given_twice: 'This press and bladder are given twice.',
    shifts_out_of_order:
      'Give each shift its own start, in the order in which they are worked.',
    count_needs_correction:
      'The cure count changes only through cures or a correction (correct-count), which needs a reason.',
    bladder_needs_swap:
      'To change the bladder, send bladderOut and bladderInId.',
    bladder_not_in_stock: '%{bladder} is not in stock.',
    bladder_not_scrapped: '%{bladder} is not scrapped.',
    code_needs_number: 'End the code with a number, such as B-1001.',
  },
}

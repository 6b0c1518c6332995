export default {
  errors: {
    import_refused: 'Nothing was imported. %{first}',
    export_too_large:
      'That is more than %{limit} rows. Export a shorter range of dates.',
    not_json: 'Must be JSON, such as {"code":"Item no."}.',
    level_in_future: 'Stock levels cannot be dated in the future.',
  },
  importProblems: {
    row: 'Row %{row}',

    no_header: 'The file has no row of column headings. Is it empty?',
    not_text:
      'This is neither an xlsx workbook nor %{encoding} text. If it was saved as “Unicode text”, choose the encoding UTF-16.',
    old_workbook:
      'This is an xls workbook, or one with a password. Save it as xlsx without a password, or as CSV.',
    damaged_workbook:
      'This is not a whole xlsx workbook. Save it again as xlsx or CSV.',
    no_such_sheet: 'There is no such sheet. The workbook has: %{sheets}.',
    unpacks_too_large:
      'This workbook is too large once unpacked. The limit is %{limit} MB. Save the one sheet as CSV.',
    too_many_rows: 'The file has more than %{limit} rows. Split it.',
    too_many_columns:
      'The file has more than %{limit} columns. Delete those that are not needed.',
    too_many_cells:
      'The sheets span more than %{limit} cells. Copy the table into a new workbook.',
    open_quote:
      'A value that starts with a quotation mark does not end with one.',
    too_many_values:
      'This row has more values than there are headings. Put quotation marks around a value that holds “%{separator}”.',

    no_column: 'No column is headed “%{name}”. Add it, or match one by hand.',
    no_column_for_new:
      'No column is headed “%{name}”, and this new record needs it. Add it, or match one by hand.',
    column_twice:
      'Columns %{columns} have the same heading. Match the right one by hand.',

    wrong_encoding:
      'This text is not %{encoding}. Choose the encoding that the file was saved in, such as Windows-1252.',
    control_character: 'This holds an invisible control character. Retype it.',
    spreadsheet_error: '%{value} is a spreadsheet error, not a value.',
    lost_digits:
      'A spreadsheet turned this into the number %{value}, and digits were lost. Format the column as Text, enter the values again, and save.',
    turned_into_date:
      'A spreadsheet turned this into the date %{value}. Format the column as Text, enter the values again, and save.',
    not_yes_or_no: '“%{value}” is neither yes nor no.',
    not_a_number: '“%{value}” is not a number.',
    ambiguous_number:
      'In “%{value}”, the mark could stand for decimals or for thousands. Choose the number style.',
    other_number_style:
      '“%{value}” is not in the number style that was chosen.',
    not_a_date: '“%{value}” is not a date and time, such as 2027-01-31 14:05.',
    ambiguous_date:
      'In “%{value}”, either the day or the month could come first. Choose the date style.',
    other_date_style: '“%{value}” is not in the date style that was chosen.',
    no_time_of_day:
      'A date alone names no shift. Add the time of day, as in 2027-01-31 14:05.',
    repeated_hour:
      '%{value} came twice, as the clocks went back. Add the offset from UTC, such as +01:00.',
    skipped_hour: '%{value} never came, as the clocks went forward.',

    given_twice: 'Rows %{first} and %{row} both have %{value}. Keep one.',
    unknown_supervisor: 'Nobody has the employee number %{value}.',
    unknown_press: 'There is no press %{value}. Import the presses first.',
    unknown_product: 'There is no product %{value}. Import the products first.',
    unknown_location:
      'There is no location %{value}. Import the locations first, or have this import add them.',
    retired_location: 'The location %{value} is retired, and holds no stock.',
    cure_differs:
      'This entry is already recorded, with %{cures} cures and %{defects} defects. Correct it on the shift’s cure sheet.',
  },
}

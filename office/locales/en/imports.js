export default {
  imports: {
    intro:
      'Bring records in from your ERP or Excel. You see what will change first, and a file goes in whole or not at all.',
    tabs: { import: 'Import', export: 'Export' },
    steps: {
      file: 'File',
      columns: 'Columns',
      preview: 'Preview',
      save: 'Import',
    },
    back: 'Back to the preview',
    formats: { xlsx: 'Excel', csv: 'CSV' },
    kinds: {
      users: 'Users',
      presses: 'Presses',
      bladders: 'Bladders',
      products: 'Products',
      locations: 'Locations',
      stock: 'Stock levels',
      cures: 'Cures',
    },
    about: {
      users: 'Staff, roles and supervisors',
      presses: 'One row for each cavity',
      bladders: 'Spares, and those in a press',
      products: 'Codes, barcodes, units and minimums',
      locations: 'Stores, racks and bins',
      stock: 'What is on hand in each location',
      cures: 'Output and defects of each press',
    },
    matching: {
      users:
        'Rows are matched on e-mail. Nobody is invited unless you say so in the preview.',
      presses: 'Rows are matched on code. A new press is idle and empty.',
      bladders:
        'Rows are matched on code. Cures so far and press apply to a new bladder only.',
      products:
        'Rows are matched on code. A column that is missing leaves its field as it is.',
      locations: 'Rows are matched on code.',
      stock:
        'Each row sets one product’s level in one location. Other levels stay.',
      cures:
        'An entry that is already recorded is skipped. A time with no zone is plant time.',
    },
    optional: 'optional',
    file: {
      kind: 'What does the file hold?',
      choose: 'Choose the file',
      drop: 'Drop the file here, or click to choose it',
      limits: 'CSV or xlsx, up to %{megabytes} MB and %{rows} rows',
      rejected: 'Choose one file of at most %{megabytes} MB.',
      unreadable: 'That file could not be opened. Choose it again.',
      columns: 'Its columns, in any order',
      otherNames: 'Columns with other names are matched in the next step.',
      template: '%{format} template',
      another: 'Choose another file',
    },
    options: {
      encoding: 'Encoding',
      sheet: 'Sheet',
      headerRow: 'Headings in row',
      numberStyle: 'Number style',
      dateStyle: 'Date style',
    },
    styles: {
      auto: 'As the file shows',
      point: '1,234.5 (decimal point)',
      comma: '1.234,5 (decimal comma)',
      dmy: '31/01/2027 (day first)',
      mdy: '01/31/2027 (month first)',
    },
    encodings: {
      'utf-8': 'UTF-8',
      'utf-16': 'UTF-16 (Unicode text)',
      'windows-1252': 'Windows-1252 (Western)',
      'windows-1250': 'Windows-1250 (Central European)',
      'windows-1251': 'Windows-1251 (Cyrillic)',
      'windows-1254': 'Windows-1254 (Turkish)',
      'windows-1258': 'Windows-1258 (Vietnamese)',
      'windows-874': 'Windows-874 (Thai)',
      macintosh: 'Mac Roman',
      gb18030: 'GB 18030 (Simplified Chinese)',
      big5: 'Big5 (Traditional Chinese)',
      shift_jis: 'Shift JIS (Japanese)',
      'euc-kr': 'EUC-KR (Korean)',
    },
    columns: {
      matched: '%{matched} of %{all} matched',
      field: 'Field',
      source: 'Column in your file',
      examples: 'First values',
      none: 'Not in the file',
      fixed: 'One value for every row',
      fixedFor: '%{field} for every row',
      noneFits:
        'No heading fits %{kind}. Match the columns below, or go back to File if it holds something else.',
      no_column: 'Choose its column.',
      no_column_for_new: 'New records need this. Choose its column.',
      column_twice: 'Several columns have this heading. Choose one.',
      next: 'Show the preview',
      open: 'Match columns',
    },
    preview: {
      rows: { one: '1 row', other: '%{number} rows' },
      created: 'To add',
      updated: 'To change',
      unchanged: 'Unchanged',
      row: 'Row',
      action: 'Action',
      add: 'Add',
      change: 'Change',
      more: 'And %{number} more.',
      nothing: 'This file would change nothing.',
      noRows: 'The file has headings, but no rows below them.',
      totalRow: 'Row %{row} is a total, and is left out.',
      submit: { one: 'Import 1 row', other: 'Import %{number} rows' },
    },
    invite: {
      label: 'Mail an invitation to those who have no password yet',
      some: {
        zero: 'Nobody in this file needs one.',
        one: '1 person in this file would get one.',
        other: '%{number} people in this file would get one.',
      },
      noMail:
        'No mail server is set. Give each new user a starting password under Users.',
    },
    stock: {
      asOf: 'Levels as of',
      now: 'Empty means now. Later movements count on top.',
      dated: 'As of %{time}. Later movements count on top.',
      addLocations: 'Add locations that the plant does not have',
      superseded: {
        one: '1 level was counted or set after that time, and stays as it is.',
        other:
          '%{number} levels were counted or set after that time, and stay as they are.',
      },
      newLocations: {
        one: '1 location will be added, named by its code.',
        other: '%{number} locations will be added, named by their codes.',
      },
    },
    overlaps: {
      found: {
        one: '1 row may count cures twice: its press already has cures in those shifts.',
        other:
          '%{number} rows may count cures twice: their presses already have cures in those shifts.',
      },
      question: 'Are they the same cures?',
      skip: 'Yes, leave those rows out',
      add: 'No, add them',
      submit: 'Import the rest',
      shifts: 'Shifts',
      inFile: 'In the file',
      recorded: 'Already recorded',
      skipped: {
        one: '1 row was left out, as its press already had other cures then.',
        other:
          '%{number} rows were left out, as their presses already had other cures then.',
      },
    },
    problems: {
      count: { one: '1 problem', other: '%{number} problems' },
      many: '%{number} problems or more',
      advice:
        '%{problems}. Nothing has been saved. Change how the file is read, or correct it and choose it again.',
      column: 'Column',
      cause: 'Cause',
    },
    phases: {
      sending: 'Sending the file',
      reading: 'Reading the file',
      checking: 'Checking each row',
      comparing: 'Comparing with the plant',
      saving: 'Saving',
      indexing: 'Saved. Updating the search',
    },
    progress: '%{done} of %{total} rows',
    done: {
      title: '%{file} is imported',
      invited: {
        one: '1 invitation is on its way.',
        other: '%{number} invitations are on their way.',
      },
      again: 'Import another file',
      open: 'Open %{page}',
      unsure:
        'The connection was lost, so the file may or may not be in. Importing it again is safe.',
    },
    export: {
      intro:
        'Each file has the columns that its import takes, so you can edit it and bring it back.',
      download: 'Export %{kind} as %{format}',
      days: 'Cures of these production days',
      from: 'From',
      to: 'To',
    },
  },
}

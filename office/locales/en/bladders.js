export default {
  bladders: {
    intro: 'A bladder must be registered before it can be installed.',
    add: 'Register bladder',
    named: 'Bladder %{code}',
    search: 'Search code or size',
    empty:
      'No bladders yet. Register the first, or import them all from a file.',
    byState: 'Filter by state',
    anyState: 'Any state',
    sparesBySize: 'Spares by size',
    spares: { one: '1 spare', other: '%{count} spares' },
    lasts: { one: 'Lasts 1 day', other: 'Lasts %{count} days' },
    use: '%{usedPerDay} used a day',
    useUnknown: 'No recent use on record',
    low: { one: 'Only 1 day left', other: 'Only %{count} days left' },
    noneLeft: 'None left',
    batch: {
      add: 'Register a batch',
      firstCode: 'First code',
      firstCodeHelp:
        'It ends in a number, such as B-1001. The others count up from it.',
      save: 'Register',
      preview: {
        one: 'Adds %{first} to stock.',
        other: 'Adds %{count} new bladders to stock: %{first} to %{last}.',
      },
      done: {
        one: '%{first} is registered.',
        other: '%{first} to %{last} are registered.',
      },
      print: { one: 'Print its label', other: 'Print their labels' },
    },
    countAndState: 'Count and state',
    onRecord: { one: '1 cure on record', other: '%{count} cures on record' },
    scrappedAt: 'Scrapped %{time}',
    corrections: {
      count: {
        action: 'Correct the count',
        title: 'Correct the count of %{code}',
        help: "Its count is now %{cureCount}. A correction changes its wear, and leaves the plant's output as it is.",
      },
      scrap: {
        action: 'Scrap it',
        title: 'Scrap %{code}',
        help: 'It is no longer a spare, and nobody can install it. You can undo this.',
      },
      undoScrap: {
        action: 'Undo the scrap',
        title: 'Undo the scrap of %{code}',
        help: 'It goes back to stock, and keeps its count of %{cureCount}.',
      },
    },
    rightCount: 'Right count',
    reasonHelp: 'It is kept in the audit log, with your name.',
  },
}

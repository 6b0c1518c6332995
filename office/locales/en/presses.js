export default {
  presses: {
    intro: 'Status and bladder changes are made on the floor, in the app.',
    add: 'Register press',
    named: 'Press %{code}',
    search: 'Search code or line',
    empty:
      'No presses yet. Register the first, or import them all from a file.',
    codeHelp: 'One cavity each. A twin press is two, such as P-12L and P-12R.',
    status: 'Status',
    since: 'Since',
    bladder: 'Bladder',
    retiredHelp: 'A retired press leaves the grid. Its history stays.',
  },
}

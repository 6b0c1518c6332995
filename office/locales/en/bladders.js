export default {
  bladders: {
    intro: 'A bladder must be registered before it can be installed.',
    add: 'Register bladder',
    named: 'Bladder %{code}',
    search: 'Search code or size',
    empty:
      'No bladders yet. Register the first, or import them all from a file.',
    size: 'Size',
    state: 'State',
    byState: 'Filter by state',
    anyState: 'Any state',
    press: 'Press',
    cures: 'Cures',
    cureLimit: 'Cure limit',
    curesSoFar: 'Cures so far',
  },
}

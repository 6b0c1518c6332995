// The list whose edits a file could clash with. A stock file may add locations.
export const subjectOf = (kind) => (kind === 'stock' ? 'locations' : kind)

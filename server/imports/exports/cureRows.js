// A cure sheet's rows are signed differences. They export with a number of their
// own, by which an import knows them and never takes them for new entries.
export const outputKinds = ['entry', 'sheet']

export const entryNumberOf = ({ kind, seq, clientId }) =>
  kind === 'sheet' ? `sheet-${seq}` : clientId

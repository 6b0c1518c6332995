import { sumBy } from 'es-toolkit/math'

// A movement has a `change`. The other kinds are checkpoints, which have a `qty`.
export const ledgerKinds = ['movement', 'count', 'import', 'adjustment']

export const isCheckpoint = (entry) => entry.kind !== 'movement'
export const isLow = (qty, minLevel) => qty < minLevel

// A book is one product in one location: `{ qty, checkpointAt, entries }`, in
// thousandths. Its entries are in order of arrival. They need only reach back to
// the time that is asked about, unless that is before the latest checkpoint.
export const emptyBook = () => ({ qty: 0, checkpointAt: 0, entries: [] })

const movedBetween = ({ entries }, from, to) =>
  sumBy(entries, (entry) =>
    !isCheckpoint(entry) && entry.at > from && entry.at <= to ? entry.change : 0
  )

export function levelAt(book, at) {
  if (at >= book.checkpointAt)
    return book.qty - movedBetween(book, at, Infinity)
  const start = book.entries
    .filter((entry) => isCheckpoint(entry) && entry.at <= at)
    .reduce((latest, entry) => (entry.at >= latest.at ? entry : latest), {
      at: 0,
      qty: 0,
    })
  return start.qty + movedBetween(book, start.at, at)
}

// Adds the entry to the book. Gives it with its `change`, and with `superseded`
// if a later checkpoint had already settled the level.
export function enter(book, entry) {
  const sets = isCheckpoint(entry)
  const change = sets ? entry.qty - levelAt(book, entry.at) : entry.change
  const superseded = sets
    ? entry.at < book.checkpointAt
    : entry.at <= book.checkpointAt
  if (!superseded) book.qty += change
  if (!superseded && sets) book.checkpointAt = entry.at
  const entered = { ...entry, change, superseded }
  book.entries.push(entered)
  return entered
}

// `before` is null for a level's first figure.
export function raisesLowStock({ kind, before, after, minLevel }) {
  if (!isLow(after, minLevel)) return false
  return kind === 'count' || (before !== null && !isLow(before, minLevel))
}

// The name under which people know an entry: a key of `stockMovements` in locales/.
export function movementName(entry) {
  if (isCheckpoint(entry)) return entry.kind
  return entry.change < 0 ? 'issued' : 'received'
}

// Gives a function that tells whether a key is new to the file, and reports it if not.
export function repeatChecker(problems, column) {
  const firstRows = new Map()
  return function isFirst(row, key, value) {
    const first = firstRows.get(key)
    if (first) problems.add(row, column, 'given_twice', { first, row, value })
    else firstRows.set(key, row)
    return !first
  }
}

// Takes log entries, oldest first. Taking a bladder out and putting the next one
// in are often two entries, but one change to the crew.
export function bladderChangesOf(entries) {
  const changes = []
  const latestOnPress = new Map()
  for (const entry of entries) {
    const latest = latestOnPress.get(entry.pressId)
    if (latest && !entry.bladderOutCode) {
      latest.bladderInCode = entry.bladderInCode
    } else {
      changes.push({ ...entry })
      latestOnPress.set(entry.pressId, changes.at(-1))
    }
  }
  return changes
}

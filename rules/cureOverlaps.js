import { countBy, groupBy, uniqBy } from 'es-toolkit/array'

// A file says when cures were counted, but not since when. This groups its
// entries as `{ pressId, shifts, entries }`, by the shifts that may have made
// them. An entry dated at a change of shift may belong to either side, and a
// press's only total of a day may be the whole day's.
export function byShiftsInQuestion(entries, calendar) {
  const dayOf = ({ pressId, at }) => `${pressId} ${calendar.shiftAt(at).date}`
  const entriesPerDay = countBy(entries, dayOf)

  function shiftsOf(entry) {
    const sides = [entry.at - 1, entry.at].map(calendar.shiftAt)
    return entry.count > 1 && entriesPerDay[dayOf(entry)] === 1
      ? calendar.shiftsBetween(sides[0].date, sides[1].date)
      : uniqBy(sides, ({ from }) => from)
  }

  const groups = groupBy(entries, (entry) => {
    const shifts = shiftsOf(entry)
    return `${entry.pressId} ${shifts[0].from} ${shifts.length}`
  })
  return Object.values(groups).map((group) => ({
    pressId: group[0].pressId,
    shifts: shiftsOf(group[0]),
    entries: group,
  }))
}

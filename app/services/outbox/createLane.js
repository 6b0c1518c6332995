const FIRST_DELAY = 250
const LONGEST_DELAY = 60_000

const retryDelay = (failures) =>
  Math.min(LONGEST_DELAY, FIRST_DELAY * 2 ** (failures - 1)) *
  (0.75 + Math.random() / 2)

// Such a failure would meet any other item too.
const isServerAway = ({ status }) => !status || [429, 503].includes(status)

// Sends one item at a time. Groups take turns, so that a report never waits
// behind a long count. `nextOf(group)` gives the group's next item, if any, and
// `send(item)` rejects when the item should be tried again.
export function createLane(nextOf, send) {
  const turns = new Set()
  const failures = new Map()
  const rests = new Map()
  let misses = 0
  let pause = null
  let running = null

  function backOff(group, error) {
    if (isServerAway(error)) {
      turns.add(group)
      pause = setTimeout(run, retryDelay(++misses))
      return
    }
    failures.set(group, (failures.get(group) ?? 0) + 1)
    const delay = retryDelay(failures.get(group))
    rests.set(group, setTimeout(endRest, delay, group))
  }

  function endRest(group) {
    clearTimeout(rests.get(group))
    rests.delete(group)
    offer(group)
  }

  async function drain() {
    while (turns.size > 0 && !pause) {
      const group = turns.values().next().value
      turns.delete(group)
      const item = !rests.has(group) && nextOf(group)
      if (!item) continue
      try {
        await send(item)
        misses = 0
        failures.delete(group)
        turns.add(group)
      } catch (error) {
        if (nextOf(group)) backOff(group, error)
      }
    }
    running = null
  }

  function run() {
    clearTimeout(pause)
    pause = null
    running ??= Promise.resolve().then(drain)
    return running
  }

  function offer(group) {
    turns.add(group)
    run()
  }

  // Ends every wait, and settles when nothing more can be sent for now.
  function flush() {
    for (const group of rests.keys()) endRest(group)
    return run()
  }

  return { offer, flush }
}

import { setTimeout as sleep } from 'node:timers/promises'

const TURN_MS = 25
// Long enough for a waiting request to try for SQLite's lock.
const PAUSE_MS = 4

export const letOthersWrite = () => sleep(PAUSE_MS)

// Repeats `step(trx)` for a moment only, so that it holds up no other write.
// Gives false once the step does, which means that it is done.
export const writeBriefly = (db, step) =>
  db.write(async (trx) => {
    const end = performance.now() + TURN_MS
    while (await step(trx)) if (performance.now() > end) return true
    return false
  })

export async function inShortWrites(db, step) {
  while (await writeBriefly(db, step)) await letOthersWrite()
}

import { setTimeout as sleep } from 'node:timers/promises'

const TURN_MS = 25
// Longer than the wait between two tries for SQLite's lock.
const PAUSE_MS = 6

export const letOthersWrite = () => sleep(PAUSE_MS)

// Runs `step(trx)` until it gives false, in writes so short that none holds up another.
export async function inShortWrites(db, step) {
  async function takeTurn(trx) {
    const end = performance.now() + TURN_MS
    while (await step(trx)) if (performance.now() > end) return true
    return false
  }
  while (await db.write(takeTurn)) await letOthersWrite()
}

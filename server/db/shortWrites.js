import { setTimeout as sleep } from 'node:timers/promises'

const TURN_MS = 25
// Long enough for a waiting request to try for SQLite's lock.
const PAUSE_MS = 4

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

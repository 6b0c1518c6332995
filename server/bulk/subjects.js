// A bulk write may name its subject, such as "product". Whatever could clash with
// its remaining parts, as by taking one of their codes, waits for it here.
import { setTimeout as sleep } from 'node:timers/promises'
import { refusal } from '#rules/errors.js'
import { MINUTE } from '#rules/time.js'
import { prepared } from '../db/prepared.js'

const POLL_MS = 50

const writesTo = prepared((db, slot) =>
  db
    .selectFrom('acceptedWrites')
    .select('advancedAt')
    .where('subject', '=', slot('subject'))
)

async function isBeingSaved(db, subject) {
  const [write] = subject ? await writesTo(db, { subject }) : []
  if (write?.advancedAt < Date.now() - MINUTE) throw refusal('still_saving')
  return Boolean(write)
}

export async function untilSaved(db, subject) {
  while (await isBeingSaved(db, subject)) await sleep(POLL_MS)
}

// `db.write`, at a moment when no bulk write to `subject` is under way.
export async function writeTo(db, subject, work) {
  for (;;) {
    const done = await db.write(
      async (trx) => !(await isBeingSaved(trx, subject)) && [await work(trx)]
    )
    if (done) return done[0]
    await untilSaved(db, subject)
  }
}

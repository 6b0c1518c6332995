import { createPlant } from '#server/plant/plant.js'
import { DEMO_PASSWORD } from '../../dev/accounts.js'
import { seedPeople } from '../../dev/plant/people.js'
import { buildStandIn } from '../../dev/standIn.js'

async function seed(db) {
  await db.write((trx) =>
    createPlant(trx, { name: 'New plant', timeZone: 'UTC' })
  )
  return seedPeople({ db, passwordOf: () => DEMO_PASSWORD })
}

// A plant on its first day: the demo's people, and nothing else. It does not listen yet.
export const buildEmptyPlant = () => buildStandIn({ seed })

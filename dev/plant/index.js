import { createPlant } from '#server/plant/plant.js'
import { DEMO_PASSWORD } from '../accounts.js'
import { putAlertsInOrder } from './alerts.js'
import { seedCounts } from './counts.js'
import { seedIssues } from './issues.js'
import { seedKeys } from './keys.js'
import { seedLeave } from './leave.js'
import { seedPeople } from './people.js'
import { seedPresses } from './presses.js'
import { seedStock } from './stock.js'

// Each step gets what the steps before it returned.
const steps = [
  seedPeople,
  seedPresses,
  seedIssues,
  seedLeave,
  seedStock,
  seedCounts,
  seedKeys,
  putAlertsInOrder,
]

export async function seedDemoPlant(
  db,
  { days = 30, passwordOf = () => DEMO_PASSWORD } = {}
) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  await db.write((trx) => createPlant(trx, { name: 'Demo plant', timeZone }))
  const plant = { db, days, passwordOf, now: Date.now() }
  for (const step of steps) Object.assign(plant, await step(plant))
  return plant
}

import { MINUTE } from '#rules/time.js'
import { saveAtOnce } from '#server/bulk/writeBulk.js'
import { planStep } from '#server/counts/advanceCount.js'
import { openCount } from '#server/counts/openCount.js'
import { takeEntry } from '#server/counts/takeEntry.js'
import { newId } from '#server/db/ids.js'

// `out` says how far the line at each position is from the books.
// The curing store is left free, to start a count in.
const demoCounts = [
  {
    code: 'MIX',
    minutesAgo: 280,
    lines: 40,
    out: { 4: -12.5, 21: 25 },
    steps: ['submit', 'close'],
  },
  {
    code: 'FG',
    minutesAgo: 190,
    lines: 105,
    out: { 2: -24, 17: 4, 40: -1, 91: -6 },
    steps: ['submit'],
  },
  {
    code: 'MAIN',
    minutesAgo: 25,
    lines: 12,
    out: { 2: 96, 8: 2, 11: -3 },
    steps: [],
  },
]

async function seedCount(trx, { users, products, locations, now }, count) {
  const { supervisor, employee, technician } = users
  let at = now - count.minutesAgo * MINUTE
  const locationId = locations[count.code].id
  const { id } = await openCount(trx, supervisor, { locationId }, at)

  const kept = Object.values(products).filter(
    ({ levels }) => levels[count.code]
  )
  for (const [index, product] of kept.slice(0, count.lines).entries()) {
    const entry = {
      clientId: newId(),
      productId: product.id,
      countedQty: product.levels[count.code] + (count.out[index] ?? 0),
    }
    at += MINUTE
    await takeEntry(trx, index % 2 ? technician : employee, id, entry, at)
  }
  for (const action of count.steps) {
    at += 10 * MINUTE
    const user = action === 'submit' ? employee : supervisor
    await saveAtOnce(trx, await planStep(trx, user, { id, action }, at))
  }
}

export const seedCounts = (plant) =>
  plant.db.write(async (trx) => {
    for (const count of demoCounts) await seedCount(trx, plant, count)
  })

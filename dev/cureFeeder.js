import { SECOND } from '#rules/time.js'
import { readGrid } from '#server/presses/records.js'
import { defectShareAt, lines } from './plant/lines.js'
import { recordCures } from './recordCures.js'

const FEED_EVERY = 5 * SECOND
// Keeps the presses of a line from all opening at once.
const STAGGER = 97 * SECOND

async function feedCures(trx, from, to) {
  const items = (await readGrid(trx)).flatMap((press, index) => {
    const { cycle } = lines.find(({ line }) => line === press.line) ?? lines[0]
    const cyclesBy = (at) => Math.floor((at + index * STAGGER) / cycle)
    if (press.status !== 'running' || cyclesBy(from) === cyclesBy(to)) return []
    const defects = Number(Math.random() < defectShareAt(to))
    return {
      clientId: String(to),
      pressCode: press.code,
      at: to,
      count: 1,
      defects,
    }
  })
  await recordCures(trx, items)
}

// Stands in for the demo plant's press controllers. Gives a function that stops it.
export function startCureFeeder({ db }) {
  let fedUntil = Date.now()
  const timer = setInterval(() => {
    const [from, to] = [fedUntil, Date.now()]
    fedUntil = to
    db.write((trx) => feedCures(trx, from, to)).catch(console.error)
  }, FEED_EVERY).unref()
  return () => clearInterval(timer)
}

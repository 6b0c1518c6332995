import { wearOf } from '../bladders.js'
import { breakDown, meanOf, mostFirst, percentOf, totalOf } from './figures.js'

const SHORTEST_LIVES_LISTED = 20

// A bladder that was scrapped once it was due was changed as planned.
const failedEarly = (bladder) => wearOf(bladder) === 'ok'

const lifeOf = (bladders) => ({
  scrapped: bladders.length,
  meanCures: meanOf(bladders, 'cureCount'),
  meanLimit: meanOf(bladders, 'cureLimit'),
  lifePercent: percentOf(
    totalOf(bladders, 'cureCount'),
    totalOf(bladders, 'cureLimit')
  ),
  earlyFailures: bladders.filter(failedEarly).length,
})

export function bladderLifeReport(scrapped) {
  const early = scrapped.filter(failedEarly)
  return {
    totals: lifeOf(scrapped),
    bySize: breakDown(scrapped, ['size'], lifeOf),
    byCause: breakDown(early, ['reasonCode'], lifeOf).sort(
      mostFirst('earlyFailures')
    ),
    shortestLives: early
      .map((bladder) => ({
        ...bladder,
        lifePercent: percentOf(bladder.cureCount, bladder.cureLimit),
      }))
      .sort((left, right) => left.lifePercent - right.lifePercent)
      .slice(0, SHORTEST_LIVES_LISTED),
  }
}

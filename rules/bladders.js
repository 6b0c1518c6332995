export const bladderStates = ['stock', 'installed', 'scrapped']
export const wearLevels = ['ok', 'due', 'over']

export const scrapReasons = [
  'life_reached',
  'pinhole_leak',
  'deformed',
  'burst',
  'crease',
  'clamp_tear',
]

const DUE_PERCENT = 90

export const wearPercent = ({ cureCount, cureLimit }) =>
  Math.floor((cureCount * 100) / cureLimit)

export const curesLeft = ({ cureCount, cureLimit }) =>
  Math.max(0, cureLimit - cureCount)

export function wearOf(bladder) {
  if (curesLeft(bladder) === 0) return 'over'
  return wearPercent(bladder) >= DUE_PERCENT ? 'due' : 'ok'
}

// The threshold that `added` cures have just taken a bladder past, or null.
// One that was told of before, as `alertedWear`, is not told again.
export function wearToAlert(bladder, added) {
  const before = wearOf({ ...bladder, cureCount: bladder.cureCount - added })
  const wear = wearOf(bladder)
  const isPast = (level) => wearLevels.indexOf(wear) > wearLevels.indexOf(level)
  return isPast(before) && isPast(bladder.alertedWear) ? wear : null
}

// What still counts as told once cures are taken back. A count that stays this
// near to its threshold would only repeat the alert within the hour.
const NEAR_CURES = 5

export function stillAlertedWear({ cureCount, cureLimit, alertedWear }) {
  const near = wearOf({ cureCount: cureCount + NEAR_CURES, cureLimit })
  return wearLevels.find((level) => level === near || level === alertedWear)
}

// Gives the error code that keeps a bladder out of a press, or null.
export function installObstacle(bladder) {
  if (bladder.state === 'scrapped') return 'bladder_scrapped'
  if (bladder.state === 'installed') return 'bladder_in_use'
  return wearOf(bladder) === 'over' ? 'bladder_worn' : null
}

// Counts up from the number that ends `firstCode`, keeping its leading zeros.
export function batchCodes({ firstCode, quantity }) {
  const [, prefix, digits] = firstCode.match(/^([^]*?)(\d+)$/)
  return Array.from(
    { length: quantity },
    (_, index) =>
      prefix +
      String(BigInt(digits) + BigInt(index)).padStart(digits.length, '0')
  )
}

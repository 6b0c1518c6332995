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

// Gives the error code that keeps a bladder out of a press, or null.
export function installObstacle(bladder) {
  if (bladder.state === 'scrapped') return 'bladder_scrapped'
  if (bladder.state === 'installed') return 'bladder_in_use'
  return wearOf(bladder) === 'over' ? 'bladder_worn' : null
}

import { DAY, MINUTE } from '#rules/time.js'

// line, its last press, bladder size, cure limit, minutes a cure, new spares
const table = [
  ['A', 20, 'PCR-15', 450, 11, 16],
  ['B', 40, 'PCR-16', 420, 13, 20],
  ['C', 56, 'SUV-18', 400, 15, 14],
  ['D', 68, 'LT-16', 350, 20, 2],
  ['E', 80, 'TBR-22.5', 280, 48, 8],
]

// Loading and unloading add to the time of each cure.
const HANDLING = 1.12

export const lines = table.map(
  ([line, last, size, cureLimit, minutes, spares]) => ({
    line,
    last,
    size,
    cureLimit,
    cycle: Math.round(minutes * HANDLING * MINUTE),
    spares,
  })
)

// Drifts between 1% and 1.6% over a few days.
export const defectShareAt = (at) => 0.013 + 0.003 * Math.sin(at / DAY)

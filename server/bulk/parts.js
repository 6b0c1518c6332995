import { chunk } from 'es-toolkit'

// Cuts `rows` into parts for one of the savers, which gets `shared` with each.
// A full part has the weight 1.
export const partsOf = (saver, rows, shared = {}, rowsPerPart = 200) =>
  chunk(rows, rowsPerPart).map((some) => ({
    saver,
    rows: some,
    shared,
    weight: some.length / rowsPerPart,
  }))

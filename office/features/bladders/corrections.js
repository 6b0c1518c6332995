import { countCorrectionInput, reasonInput } from '#rules/schemas/presses.js'

// What an admin can do to a bladder's record. One with a `state` needs that state.
export const corrections = {
  count: { path: 'correct-count', schema: countCorrectionInput },
  scrap: { path: 'scrap', schema: reasonInput, state: 'stock' },
  undoScrap: { path: 'undo-scrap', schema: reasonInput, state: 'scrapped' },
}

export const correctionsOf = (bladder) =>
  Object.keys(corrections).filter((kind) =>
    [undefined, bladder.state].includes(corrections[kind].state)
  )

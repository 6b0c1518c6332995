import { chunk } from 'es-toolkit'

const ROWS_PER_PART = 10_000

// Reports progress as it goes.
export async function saveInParts(items, { progress }, save) {
  for (const [index, part] of chunk(items, ROWS_PER_PART).entries()) {
    progress('saving', index * ROWS_PER_PART, items.length)
    await save(part)
  }
}

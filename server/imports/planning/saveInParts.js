import { chunk } from 'es-toolkit'

const ROWS_PER_PART = 10_000

// Both of these report progress as they go.
export async function saveInParts(items, { progress }, save) {
  for (const [index, part] of chunk(items, ROWS_PER_PART).entries()) {
    progress('saving', index * ROWS_PER_PART, items.length)
    await save(part)
  }
}

export async function saveEach(items, { progress }, save) {
  for (const [index, item] of items.entries()) {
    progress('saving', index, items.length)
    await save(item)
  }
}

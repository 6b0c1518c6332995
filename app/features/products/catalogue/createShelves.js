import { packProducts, unpackProducts } from '#rules/catalogue.js'
import { searchKeys } from '#rules/productSearch.js'
import { naturalKey } from '#rules/text.js'

// Small, so that one changed level rewrites little.
const CHUNK_SIZE = 200
// Raise this when the packed form changes: what was stored is then read anew.
const FORMAT = 1
const INDEX_KEY = 'catalogue.index'
const chunkKey = (number) => `catalogue.${number}`

// Products in memory, with a copy in `storage` that is written chunk by chunk.
export default function createShelves(storage) {
  const chunks = []
  const chunkOf = new Map()
  const unsaved = new Set()

  function chunkWithRoom() {
    const roomy = chunks.find(({ size }) => size < CHUNK_SIZE)
    return roomy ?? chunks[chunks.push(new Map()) - 1]
  }

  function place(product, chunk) {
    const sortKey = naturalKey(product.code)
    chunk.set(product.id, { ...product, ...searchKeys(product), sortKey })
    chunkOf.set(product.id, chunk)
  }

  function remove(id) {
    const chunk = chunkOf.get(id)
    if (chunk?.delete(id)) unsaved.add(chunk)
    chunkOf.delete(id)
  }

  return {
    remove,
    size: () => chunkOf.size,
    get: (id) => chunkOf.get(id)?.get(id),
    all: () => chunks.flatMap((chunk) => [...chunk.values()]),

    put(product) {
      const chunk = chunkOf.get(product.id) ?? chunkWithRoom()
      place(product, chunk)
      unsaved.add(chunk)
    },

    // Gives the notes of the last save, or nothing if a part of it is gone.
    async load() {
      const index = JSON.parse(await storage.getItem(INDEX_KEY))
      if (index?.format !== FORMAT) return null
      while (chunks.length < index.chunkCount) {
        const text = await storage.getItem(chunkKey(chunks.length))
        if (!text) return null
        chunks.push(new Map())
        for (const product of unpackProducts(JSON.parse(text))) {
          // A save that was cut short can leave a product in two chunks.
          remove(product.id)
          place(product, chunks.at(-1))
        }
      }
      return index.notes
    },

    // The notes go last, so that they never claim more than is stored.
    async save(notes) {
      const wasEmptied = !(await storage.getItem(INDEX_KEY))
      for (const [number, chunk] of chunks.entries()) {
        if (!unsaved.delete(chunk) && !wasEmptied) continue
        const text = JSON.stringify(packProducts([...chunk.values()]))
        await storage.setItem(chunkKey(number), text).catch((error) => {
          unsaved.add(chunk)
          throw error
        })
      }
      const index = { format: FORMAT, chunkCount: chunks.length, notes }
      await storage.setItem(INDEX_KEY, JSON.stringify(index))
    },
  }
}

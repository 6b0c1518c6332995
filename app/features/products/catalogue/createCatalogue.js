import { scanKeys } from '#rules/barcodes.js'
import { CATALOGUE_LIMIT, unpackProducts } from '#rules/catalogue.js'
import { parseSearch, rankProducts } from '#rules/productSearch.js'
import createShelves from './createShelves'

const PAGE_SIZE = 500
const MAX_USED = 200

const blankNotes = { cursor: undefined, syncedAt: null, isPartial: false }
const byCode = (a, b) => (a.sortKey < b.sortKey ? -1 : 1)
const ignore = () => {}

// The phone's copy of the products and their stock. Past `room` it keeps those
// that its user opened last, and those that changed last in the plant.
// `get(path, params)` asks the server.
export default function createCatalogue({
  storage,
  get,
  onChange,
  room = CATALOGUE_LIMIT,
}) {
  let isClosed = false
  const shelves = createShelves({
    getItem: storage.getItem,
    setItem: async (key, value) => isClosed || storage.setItem(key, value),
  })
  const notes = { ...blankNotes, usedIds: [] }
  let sorted, syncing

  function announce() {
    sorted = null
    onChange()
  }

  // What cannot be read back or stored is fetched again, and serves from memory.
  const loaded = shelves
    .load()
    .then((stored) => Object.assign(notes, stored), ignore)
    .then(announce)
  let saving = loaded
  const save = () =>
    (saving = saving.then(() => shelves.save({ ...notes })).catch(ignore))

  function makeRoom() {
    const excess = shelves.size() - room
    if (excess <= 0) return
    notes.isPartial = true
    const used = new Set(notes.usedIds)
    shelves
      .all()
      .filter(({ id }) => !used.has(id))
      .sort((a, b) => a.version - b.version)
      .slice(0, excess)
      .forEach(({ id }) => shelves.remove(id))
  }

  // For a product that was asked for by itself, and so has no version.
  const keep = (product) => shelves.put({ ...product, version: 0 })

  const fetchAgain = (id) =>
    get(`/products/${id}`).then(keep, (error) => {
      if (error.status !== 404) throw error
      shelves.remove(id)
    })

  async function takePage({ packed, cursor, restarted, skipped }) {
    if (restarted) {
      for (const { id } of shelves.all()) shelves.remove(id)
      Object.assign(notes, blankNotes, { usedIds: [] })
    }
    if (skipped) {
      notes.isPartial = true
      for (const id of notes.usedIds) await fetchAgain(id)
    }
    unpackProducts(packed).forEach(shelves.put)
    notes.cursor = cursor
  }

  async function readChanges() {
    await loaded
    try {
      for (let hasMore = true; hasMore && !isClosed;) {
        const page = await get('/catalogue', {
          after: notes.cursor,
          limit: PAGE_SIZE,
          room,
        })
        await takePage(page)
        hasMore = page.hasMore
      }
      notes.syncedAt = Date.now()
    } finally {
      makeRoom()
      await save()
      announce()
    }
  }

  return {
    loaded,
    byId: shelves.get,
    close: () => void (isClosed = true),
    recent: () => notes.usedIds.map(shelves.get).filter(Boolean),
    status: () => ({
      size: shelves.size(),
      syncedAt: notes.syncedAt,
      isWhole: notes.syncedAt !== null && !notes.isPartial,
    }),

    sync: () => (syncing ??= readChanges().finally(() => (syncing = null))),

    search({ q, low }) {
      sorted ??= shelves
        .all()
        .filter(({ retired }) => !retired)
        .sort(byCode)
      const products = low ? sorted.filter((product) => product.low) : sorted
      const search = parseSearch(q)
      return search ? rankProducts(products, search) : products
    },

    byScan(scan) {
      const { barcodeKey, codeKey } = scanKeys(scan)
      const products = shelves.all()
      return (
        products.find((product) => product.barcodeKey === barcodeKey) ??
        products.find((product) => product.codeKey === codeKey)
      )
    },

    async noteUse(product) {
      await loaded
      // A copy that came by the sync may be newer, and is left to the sync.
      const held = shelves.get(product.id)
      if (held !== product && !held?.version) keep(product)
      notes.usedIds = [...new Set([product.id, ...notes.usedIds])].slice(
        0,
        MAX_USED
      )
      makeRoom()
      announce()
      await save()
    },
  }
}

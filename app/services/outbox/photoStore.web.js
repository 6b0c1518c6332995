import { createStore, del, get, set } from 'idb-keyval'
import { emptyBulkStorage } from '../bulkStorage.web'

const store = createStore('treadshift-outbox', 'photos')

export default {
  async keep(id, uri) {
    const photo = await (await fetch(uri)).blob()
    try {
      await set(id, photo, store)
    } catch {
      // The large caches share the browser's quota with the photos, and give way to them.
      await emptyBulkStorage()
      await set(id, photo, store)
    }
  },
  async uriOf(id) {
    const blob = await get(id, store)
    return blob ? URL.createObjectURL(blob) : null
  },
  formPart: (id) => get(id, store),
  remove: (id) => del(id, store),
}

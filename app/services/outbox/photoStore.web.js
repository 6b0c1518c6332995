import { createStore, del, get, set } from 'idb-keyval'

const store = createStore('treadshift-outbox', 'photos')

export default {
  keep: async (id, uri) => set(id, await (await fetch(uri)).blob(), store),
  async uriOf(id) {
    const blob = await get(id, store)
    return blob ? URL.createObjectURL(blob) : null
  },
  formPart: (id) => get(id, store),
  remove: (id) => del(id, store),
}

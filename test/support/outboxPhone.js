import { randomUUID } from 'node:crypto'
import { createOutbox } from '../../app/services/outbox/createOutbox.js'
import { eventually } from './eventually.js'
import { photoForm } from './photos.js'

export const noSignal = () =>
  Object.assign(new Error('No signal'), { code: 'connection_needed' })

// A phone's outbox, with a disk that outlives each `start(user)`.
// Every request passes through `phone.network(send, { path, body })`.
export function outboxPhone(t) {
  const disk = new Map()
  const photoFiles = new Map()

  const postAs = (user) => (path, body) =>
    phone.network(
      async () => {
        const { status, body: answer } = await user.post(path, body)
        if (status < 300) return answer
        throw Object.assign(new Error(), answer.error, { status })
      },
      { path, body }
    )

  const phone = {
    disk,
    photoFiles,
    items: [],
    network: (send) => send(),
    onDelivered() {},

    setOffline(isOffline) {
      phone.network = (send) =>
        isOffline ? Promise.reject(noSignal()) : send()
    },

    async start(user) {
      await phone.outbox?.stop()
      const post = postAs(user)
      phone.outbox = createOutbox({
        userId: user.id,
        storage: {
          // A real store lists its keys in no useful order.
          getAllKeys: async () => [...disk.keys()].sort(),
          getItem: async (key) => disk.get(key),
          setItem: async (key, text) => void disk.set(key, text),
          removeItem: async (key) => void disk.delete(key),
        },
        photos: {
          async keep(bytes) {
            const id = randomUUID()
            photoFiles.set(id, bytes)
            return id
          },
          remove: async (id) => void photoFiles.delete(id),
          upload: (id) => post('/photos', photoForm(photoFiles.get(id), id)),
        },
        post,
        onChange: (items) => (phone.items = items),
        onDelivered: (item) => phone.onDelivered(item),
      })
      await phone.outbox.loaded
    },

    // Keeps tapping "Send now" until only refused items are left.
    async sendAll() {
      while (phone.items.some((item) => !item.problem && !item.goesLast)) {
        await phone.outbox.sendNow()
        await new Promise(setImmediate)
        t.signal.throwIfAborted()
      }
    },

    untilEmpty: () => eventually(() => phone.items.length === 0),
  }
  t.after(() => phone.outbox.stop())
  return phone
}

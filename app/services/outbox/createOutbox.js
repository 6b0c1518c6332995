// The outbox's logic. It needs nothing of the phone, so that tests can run it against a real server.
import { createLane } from './createLane.js'

const FORMAT = 1

const isRefusal = ({ status, code }) =>
  code === 'forbidden' ||
  code === 'photo_lost' ||
  ([400, 404, 409, 413, 422].includes(status) &&
    code !== 'password_change_required')

const isDelivered = (item) => item.record && item.photoIds.length === 0
const groupOf = (item) => item.group ?? item.id

// One user's queue of writes. An item is
//   { id, kind, path, body, group?, goesLast?, photoIds, details?, queuedAt, record?, problem? }
// Items of one `group` go in order. One that `goesLast` waits for all others of
// its group, refused ones too. `record` is the server's answer, once the body
// has arrived. An item with a `problem` waits for its author.
export function createOutbox({
  userId,
  storage,
  photos,
  post,
  onChange,
  onDelivered,
}) {
  const prefix = `outbox.${userId}.`
  const items = new Map()
  const groups = new Map()
  let lastOrder = 0
  let lastChange = Promise.resolve()
  let isStopped = false

  const publish = () => isStopped || onChange([...items.values()])
  const removePhotos = (ids = []) =>
    Promise.allSettled(ids.map((id) => photos.remove(id)))

  // Changes take turns, so that the disk and the list agree, in order too.
  function inTurn(change) {
    const done = lastChange.then(change)
    lastChange = done.catch(() => {})
    return done
  }

  function hold(item) {
    const group = groupOf(item)
    items.set(item.id, item)
    groups.set(group, (groups.get(group) ?? new Set()).add(item.id))
  }

  async function save(item) {
    await storage.setItem(prefix + item.id, JSON.stringify(item))
    hold(item)
    publish()
    proceed(item)
  }

  // Leaves alone an item that was discarded while it was being sent.
  const amend = (id, changes) =>
    inTurn(() => items.has(id) && save({ ...items.get(id), ...changes }))

  const remove = (id) =>
    inTurn(async () => {
      const item = items.get(id)
      if (!item) return
      await storage.removeItem(prefix + id)
      const group = groupOf(item)
      items.delete(id)
      groups.get(group).delete(id)
      if (groups.get(group).size === 0) groups.delete(group)
      if (groups.get(group)?.size === 1) bodyLane.offer(group)
      publish()
      await removePhotos(item.photoIds)
    })

  // It stays listed until the screens have its record, so that no row blinks out.
  async function finish(item) {
    try {
      if (!isStopped) await onDelivered(item)
    } finally {
      await remove(item.id)
    }
  }

  function proceed(item) {
    if (isDelivered(item)) finish(item).catch(() => {})
    else if (item.record) photoLane.offer(groupOf(item))
    else bodyLane.offer(groupOf(item))
  }

  async function sendBody({ id, path, body }) {
    await amend(id, { record: (await post(path, body)) || {} })
  }

  // A photo that is refused does not keep the report's other photos back.
  async function sendPhotos({ id, path, record, photoIds }) {
    let left = photoIds
    let refused
    for (const photoId of photoIds) {
      if (isStopped || !items.has(id)) break
      try {
        const { url } = await photos.upload(photoId)
        if (isStopped) break
        const updated = await post(`${path}/${record.id}/photos`, { url })
        left = left.filter((other) => other !== photoId)
        await amend(id, { record: updated, photoIds: left })
        await photos.remove(photoId)
      } catch (error) {
        if (!isRefusal(error)) throw error
        refused = error
      }
    }
    if (refused) throw refused
  }

  function laneFor(isItsWork, send) {
    function nextOf(group) {
      const ids = groups.get(group)
      if (isStopped || !ids) return null
      for (const id of ids) {
        const item = items.get(id)
        const isHeld = item.problem || (item.goesLast && ids.size > 1)
        if (!isHeld && isItsWork(item)) return item
      }
      return null
    }
    return createLane(nextOf, (item) =>
      send(item).catch((error) => {
        if (!isRefusal(error)) throw error
        return amend(item.id, { problem: { ...error, message: error.message } })
      })
    )
  }

  const bodyLane = laneFor((item) => !item.record, sendBody)
  // Photos have a lane of their own, so that a slow upload never holds back an alarm.
  const photoLane = laneFor(
    (item) => item.record && !isDelivered(item),
    sendPhotos
  )
  const sendNow = () => Promise.all([bodyLane.flush(), photoLane.flush()])

  const loaded = inTurn(async () => {
    const keys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(prefix)
    )
    const stored = (await Promise.all(keys.map((key) => storage.getItem(key))))
      .filter(Boolean)
      .map((text) => JSON.parse(text))
      .sort((a, b) => a.order - b.order)
    lastOrder = stored.at(-1)?.order ?? 0
    stored.forEach(hold)
    publish()
    stored.forEach(proceed)
  })

  return {
    loaded,

    // Settles once the item is on disk. With the id of a refused item, it takes that one's place.
    add: ({ photoUris = [], ...fields }) =>
      inTurn(async () => {
        const replaced = items.get(fields.id)
        const photoIds = []
        try {
          for (const uri of photoUris) photoIds.push(await photos.keep(uri))
          await save({
            format: FORMAT,
            order: replaced?.order ?? ++lastOrder,
            queuedAt: Date.now(),
            ...fields,
            photoIds,
          })
        } catch (error) {
          await removePhotos(photoIds)
          throw error
        }
        await removePhotos(replaced?.photoIds)
      }),

    // Sends a refused item again, with any `changes` to its body.
    retry: (id, changes) =>
      amend(id, {
        problem: undefined,
        body: { ...items.get(id)?.body, ...changes },
      }),

    discard: remove,
    sendNow,

    // Settles once what was under way has ended.
    async stop() {
      isStopped = true
      await sendNow()
      await lastChange
    },
  }
}

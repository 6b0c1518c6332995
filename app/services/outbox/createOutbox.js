// The outbox's logic. It imports nothing, so that tests can run it against a real server.

const FORMAT = 1
const FIRST_DELAY = 1000
const LONGEST_DELAY = 60_000

const isRefusal = ({ status, code }) =>
  code === 'forbidden' ||
  code === 'photo_lost' ||
  ([400, 404, 409, 413, 422].includes(status) &&
    code !== 'password_change_required')

export const retryDelay = (failures, chance) =>
  Math.min(LONGEST_DELAY, FIRST_DELAY * 2 ** (failures - 1)) *
  (0.75 + chance / 2)

const isDelivered = (item) => item.record && item.photoIds.length === 0

// One user's queue of writes. An item is
//   { id, kind, path, body, group?, photoIds, details?, queuedAt, record?, problem? }
// Items of one `group` go in order. `record` is the server's answer, once the
// body has arrived. An item with a `problem` waits for its author.
export function createOutbox({
  userId,
  storage,
  photos,
  post,
  onChange,
  onDelivered,
}) {
  const prefix = `outbox.${userId}.`
  const retries = new Map()
  let items = []
  let lastOrder = 0
  let isStopped = false

  const find = (id) => items.find((item) => item.id === id)

  function publish(next) {
    items = next.sort((a, b) => a.order - b.order)
    if (!isStopped) onChange(items)
  }

  async function save(item) {
    await storage.setItem(prefix + item.id, JSON.stringify(item))
    publish([...items.filter(({ id }) => id !== item.id), item])
  }

  // Leaves alone an item that was discarded while it was being sent.
  const amend = (id, changes) => find(id) && save({ ...find(id), ...changes })

  async function remove(id) {
    const photoIds = find(id)?.photoIds ?? []
    await storage.removeItem(prefix + id)
    retries.delete(id)
    publish(items.filter((item) => item.id !== id))
    await Promise.all(photoIds.map(photos.remove))
  }

  // It stays listed until the screens have its record, so that no row blinks out.
  const finish = (item) =>
    Promise.resolve(isStopped || onDelivered(item))
      .finally(() => remove(item.id))
      .catch(() => {})

  async function sendBody({ id, path, body }) {
    await amend(id, { record: (await post(path, body)) || {} })
  }

  async function sendPhoto({ id, path, record, photoIds: [photoId, ...rest] }) {
    const { url } = await photos.upload(photoId)
    if (isStopped) return
    const updated = await post(`${path}/${record.id}/photos`, { url })
    await amend(id, { record: updated, photoIds: rest })
    await photos.remove(photoId)
  }

  async function attempt(item, send) {
    try {
      await send(item).catch((error) => {
        if (!isRefusal(error)) throw error
        return amend(item.id, { problem: { ...error, message: error.message } })
      })
      retries.delete(item.id)
    } catch {
      const failures = (retries.get(item.id)?.failures ?? 0) + 1
      retries.set(item.id, {
        failures,
        at: Date.now() + retryDelay(failures, Math.random()),
      })
    }
    const latest = find(item.id)
    if (latest && isDelivered(latest)) finish(latest)
  }

  function createLane(isItsWork, send) {
    let running = null
    let timer

    function firstOfEachGroup() {
      const firsts = new Map()
      for (const item of items) {
        const group = item.group ?? item.id
        if (isItsWork(item) && !item.problem && !firsts.has(group))
          firsts.set(group, item)
      }
      return [...firsts.values()]
    }

    async function drain() {
      const dueAt = ({ id }) => retries.get(id)?.at ?? 0
      for (;;) {
        const waiting = isStopped ? [] : firstOfEachGroup()
        const next = waiting.find((item) => dueAt(item) <= Date.now())
        if (next) {
          await attempt(next, send)
          continue
        }
        if (waiting.length > 0)
          timer = setTimeout(wake, Math.min(...waiting.map(dueAt)) - Date.now())
        running = null
        return
      }
    }

    function wake() {
      clearTimeout(timer)
      running ??= Promise.resolve().then(drain)
      return running
    }
    return wake
  }

  // Photos have a lane of their own, so that a slow upload never holds back an alarm.
  const wakePhotos = createLane(
    (item) => item.record && item.photoIds.length > 0,
    sendPhoto
  )
  const wakeBodies = createLane(
    (item) => !item.record,
    (item) => sendBody(item).then(() => void wakePhotos())
  )
  const wake = () => Promise.all([wakeBodies(), wakePhotos()])

  async function load() {
    const keys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(prefix)
    )
    const stored = await Promise.all(keys.map((key) => storage.getItem(key)))
    publish(stored.filter(Boolean).map((text) => JSON.parse(text)))
    lastOrder = items.at(-1)?.order ?? 0
    items.filter(isDelivered).forEach(finish)
    wake()
  }
  const loaded = load()

  return {
    loaded,

    // Settles once the item is on disk. With the id of a refused item, it takes that one's place.
    async add({ photoUris = [], ...fields }) {
      await loaded
      const replaced = find(fields.id)
      const order = replaced?.order ?? ++lastOrder
      const photoIds = await Promise.all(
        photoUris.map((uri) => photos.keep(uri))
      )
      await save({
        format: FORMAT,
        order,
        queuedAt: Date.now(),
        ...fields,
        photoIds,
      })
      await Promise.all((replaced?.photoIds ?? []).map(photos.remove))
      wake()
    },

    // Sends a refused item again, with any `changes` to its body.
    async retry(id, changes) {
      await amend(id, {
        problem: undefined,
        body: { ...find(id)?.body, ...changes },
      })
      wake()
    },

    discard: remove,

    sendNow() {
      for (const retry of retries.values()) retry.at = 0
      return wake()
    },

    stop() {
      isStopped = true
      return wake()
    },
  }
}

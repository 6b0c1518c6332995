import { useSession } from '../../../contexts/session'
import bulkStorage from '../../../services/bulkStorage'

// A sheet is stored as the pages that it was built from, each under its own key,
// so that storing a change costs the same however long the count is.

const KEPT_COUNTS = 10
const RECENT_KEY = 'counts'
const lengthKey = (id) => `count.${id}`
const pageKey = (id, index) => `count.${id}.${index}`

let lastTurn = Promise.resolve()

const read = async (key) => JSON.parse(await bulkStorage.getItem(key))

// Gives `work` a function to write with. A count that cannot be stored is still shown.
function inTurn(work) {
  const { token } = useSession.getState()
  const write = (key, value) =>
    token &&
    token === useSession.getState().token &&
    bulkStorage.setItem(key, JSON.stringify(value))
  lastTurn = lastTurn.then(() => work(write)).catch(() => {})
  return lastTurn
}

async function pageKeys(id) {
  const length = await read(lengthKey(id))
  return Array.from({ length }, (_, index) => pageKey(id, index))
}

async function forget(id) {
  await Promise.all((await pageKeys(id)).map(bulkStorage.removeItem))
  await bulkStorage.removeItem(lengthKey(id))
}

async function writeFrom(write, id, start, pages) {
  await write(lengthKey(id), start + pages.length)
  for (const [index, page] of pages.entries())
    await write(pageKey(id, start + index), page)
}

// The pages up to the first one that is missing.
export async function readPages(id) {
  const pages =
    (await inTurn(async () => Promise.all((await pageKeys(id)).map(read)))) ??
    []
  return pages.includes(null) ? pages.slice(0, pages.indexOf(null)) : pages
}

export const appendPages = (id, pages) =>
  inTurn(async (write) => {
    const length = await read(lengthKey(id))
    if (length) await writeFrom(write, id, length, pages)
  })

export const replacePages = (id, pages) =>
  inTurn(async (write) => {
    const recent = [...new Set([id, ...((await read(RECENT_KEY)) ?? [])])]
    for (const old of [id, ...recent.splice(KEPT_COUNTS)]) await forget(old)
    await write(RECENT_KEY, recent)
    await writeFrom(write, id, 0, pages)
  })

import { LRUCache } from 'lru-cache'
import { useSession } from '../contexts/session'

const MOST_CHARACTERS = 2_000_000

// Phones are shared, so the server forbids their own HTTP cache. This one is in
// memory, and lasts for one session. It holds text, which no caller can alter.
export const heldAnswers = new LRUCache({
  maxSize: MOST_CHARACTERS,
  sizeCalculation: ({ text }, address) => text.length + address.length,
})

useSession.subscribe(({ token }, before) => {
  if (token !== before.token) heldAnswers.clear()
})

export function holdAnswer(address, { headers, data }) {
  if (headers.etag && headers['content-type']?.includes('json'))
    heldAnswers.set(address, { etag: headers.etag, text: JSON.stringify(data) })
}

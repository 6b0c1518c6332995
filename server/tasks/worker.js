import { Refusal } from '#rules/errors.js'
import { openDatabase } from '../db/database.js'

// Connecting to PostgreSQL takes as long as a short task. Its pool lets go of idle connections by itself.
const keptOpen = new Map()

export default async function perform({ location, url, input }) {
  const { default: task } = await import(url)
  const db = keptOpen.get(location) ?? (await openDatabase(location))
  try {
    return { result: await task(db, input) }
  } catch (error) {
    // A thrown error would lose its code on the way to the main thread.
    const { body, status, message, stack, code } = error
    return error instanceof Refusal
      ? { refused: { ...body, status } }
      : { failed: { message, stack, code } }
  } finally {
    if (db.engine === 'postgres') keptOpen.set(location, db)
    else await db.close()
  }
}

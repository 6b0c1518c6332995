import { Refusal } from '#rules/errors.js'
import { openDatabase } from '../db/database.js'

export default async function perform({ location, url, input }) {
  const { default: task } = await import(url)
  const db = await openDatabase(location)
  try {
    return { result: await task(db, input) }
  } catch (error) {
    // A thrown error would lose its code on the way to the main thread.
    const { body, status, message, stack, code } = error
    return error instanceof Refusal
      ? { refused: { ...body, status } }
      : { failed: { message, stack, code } }
  } finally {
    await db.close()
  }
}

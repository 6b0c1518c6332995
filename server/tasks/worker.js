import { parentPort, workerData } from 'node:worker_threads'
import { Refusal } from '#rules/errors.js'
import { openDatabase } from '../db/database.js'

const { default: task } = await import(workerData.url)
const db = await openDatabase(workerData.location)
try {
  parentPort.postMessage({ result: await task(db, workerData.input) })
} catch (error) {
  if (!(error instanceof Refusal)) throw error
  parentPort.postMessage({ refused: { ...error.body, status: error.status } })
} finally {
  await db.close()
}

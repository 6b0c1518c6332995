import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import { Semaphore } from 'es-toolkit'
import { Refusal } from '#rules/errors.js'

const threads = new Semaphore(3)

// Runs the default export of the module at `url` as `task(db, input)` on a
// thread of its own, so that long work holds up no request. The thread ends
// with the task, which gives its memory back.
export async function runTask(db, url, input) {
  // No other thread can open a database that lives in this one's memory.
  if (db.location === ':memory:') return (await import(url)).default(db, input)

  await threads.acquire()
  try {
    const worker = new Worker(new URL('./worker.js', import.meta.url), {
      workerData: { location: db.location, url: String(url), input },
    })
    const [{ result, refused }] = await once(worker, 'message')
    if (refused) throw new Refusal(refused)
    return result
  } finally {
    threads.release()
  }
}

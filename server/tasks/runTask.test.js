import assert from 'node:assert/strict'
import { test } from 'node:test'
import { threadId } from 'node:worker_threads'
import { Refusal } from '#rules/errors.js'
import { onEachEngine } from '#test/engines.js'
import { openPlant } from '#test/plant.js'
import { runTask } from './runTask.js'

const errors = new URL('../../rules/errors.js', import.meta.url)
const taskOf = (source) =>
  `data:text/javascript,${encodeURIComponent(
    `import { refusal } from "${errors}"; export default ${source}`
  )}`

onEachEngine('tasks', (engine) => {
  test('a task reads on another thread, and its refusals and faults come back whole', async (t) => {
    const { db } = await openPlant(t, engine)
    const reading = taskOf(`async (db, table) => ({
      thread: (await import('node:worker_threads')).threadId,
      rows: await db.selectFrom(table).select('role').execute(),
    })`)
    const { thread, rows } = await runTask(db, reading, 'users')
    assert.notEqual(thread, threadId)
    assert.deepEqual(rows, [{ role: 'admin' }])

    await assert.rejects(runTask(db, reading, 'nowhere'), {
      message: /nowhere/,
      code: /^(SQLITE_ERROR|42P01)$/,
    })
    await assert.rejects(
      runTask(db, taskOf(`() => { throw refusal('not_found') }`)),
      (error) => error instanceof Refusal && error.status === 404
    )
  })
})

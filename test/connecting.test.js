import assert from 'node:assert/strict'
import { exec } from 'node:child_process'
import { copyFile, mkdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { promisify } from 'node:util'
import { startCommand } from '#test/command.js'
import { newKey } from '#test/plant.js'
import { findProgram } from '#test/programs.js'

const skip = !findProgram(['curl']) && 'curl is not installed'
const manual = await readFile(
  new URL('../docs/connecting.md', import.meta.url),
  'utf8'
)

// Each shell example, with the heading that it stands under.
const examples = manual.split('\n## ').flatMap((section) =>
  [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => ({
    heading: section.split('\n')[0],
    script,
  }))
)

test(
  "the manual's examples connect a press and the ERP",
  { skip },
  async (t) => {
    const server = await startCommand(t, { tls: true })
    const admin = await server.setUp()
    await admin.ok.post('/presses', { code: 'P-12', line: 'A' })
    await admin.ok.post('/locations', { code: 'CUR', name: 'Curing store' })
    const product = await admin.ok.post('/products', {
      code: 'CH-1042',
      name: 'Release agent',
      unit: 'L',
    })
    const controller = { KEY: await newKey(admin, 'cures') }
    const erp = { KEY: await newKey(admin, 'stock') }

    const cwd = join(server.storage.dataDir, 'sender')
    await mkdir(cwd)
    await copyFile(join(cwd, '../tls/ca.pem'), join(cwd, 'ca.pem'))

    const notRun = new Set(examples)
    async function run(heading, variables) {
      const example = examples.find((each) => each.heading === heading)
      notRun.delete(example)
      const env = {
        PATH: process.env.PATH,
        SERVER: server.origin,
        ...variables,
      }
      return (await promisify(exec)(example.script, { cwd, env })).stdout
    }
    const answerTo = async (...example) => JSON.parse(await run(...example))

    await t.test('curl trusts the plant certificate', async () => {
      const health = await answerTo('Trust the plant certificate')
      assert.equal(health.product, 'treadshift')
    })

    await t.test(
      'a cure counts once, and only with its own kind of key',
      async () => {
        assert.equal(
          (await answerTo('Send cures', erp)).error.code,
          'forbidden'
        )
        assert.deepEqual(await answerTo('Send cures', controller), {
          created: 1,
          repeated: 0,
        })
        assert.deepEqual(await answerTo('Send cures', controller), {
          created: 0,
          repeated: 1,
        })
        const { lastCureAt } = await admin.ok.get('/overview')
        assert.equal(lastCureAt, '2025-03-04T08:41:07.000Z')
      }
    )

    await t.test(
      'a movement changes the level once, and is read back once',
      async () => {
        await run('Send stock movements', erp)
        await run('Send stock movements', erp)
        assert.equal(
          (await admin.ok.get(`/products/${product.id}`)).onHand,
          -12.5
        )

        const { items, cursor, next } = await answerTo('Read counts back', erp)
        assert.deepEqual(
          items.map(({ kind, change }) => [kind, change]),
          [['movement', -12.5]]
        )
        assert.equal(next, null)
        const later = await answerTo('Read counts back', {
          ...erp,
          CURSOR: cursor,
        })
        assert.deepEqual(later.items, [])
      }
    )

    await t.test('the OpenAPI document describes both feeds', async () => {
      await run('Every route')
      const { paths } = JSON.parse(await readFile(join(cwd, 'openapi.json')))
      const routes = Object.keys(paths)
      for (const feed of ['/cures', '/stock-movements'])
        assert.ok(
          routes.some((route) => route.endsWith(feed)),
          feed
        )
    })

    assert.deepEqual([...notRun], [])
  }
)

import { readdirSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import { mapValues, once } from 'es-toolkit'
import { chromiumPath } from '#test/chromium.js'
import { initdbPath, startPostgres } from '#test/postgres.js'
import { findProgram } from '#test/programs.js'
import { builds } from './builds.js'
import { root, run, together } from './steps.js'

// What could not run for want of a program, and how to get it.
export const skipped = new Set()

const NO_CHROMIUM =
  'the browser tests: Chromium was not found. Install it (apt-get install chromium), or set CHROMIUM_PATH.'
const NO_POSTGRES =
  'the tests on PostgreSQL: initdb was not found. Install it (apt-get install postgresql), or put it on the PATH.'
const NO_CURL =
  "the manual's examples: curl was not found. Install it (apt-get install curl)."
const NO_CADDY =
  'the test through a proxy: Caddy was not found. Install it (apt-get install caddy).'

const buildOnce = mapValues(builds, once)
const built = (...names) => together(names.map((name) => buildOnce[name]()))

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true })
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => join(folder, name))
      .sort()
  )

async function runNodeTests(title, files, { minutes = 12, env } = {}) {
  console.log(`\n▸ ${title}`)
  if (!initdbPath) skipped.add(NO_POSTGRES)
  const postgres = initdbPath && (await startPostgres())
  const options = [
    '--test-reporter=spec',
    '--test-force-exit',
    // Tests import the app's outbox, whose package declares no module type.
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    `--test-concurrency=${Math.min(4, availableParallelism())}`,
    // A file that hangs is named well before the whole run is ended.
    `--test-timeout=${(minutes / 2) * 60_000}`,
  ]
  await run(`node --test ${[...options, ...files].join(' ')}`, {
    title,
    minutes,
    env: { TEST_POSTGRES_URL: postgres?.url, ...env },
  }).finally(() => postgres?.remove())
}

export const parts = {
  async lint() {
    console.log('\n▸ Lint')
    await run('npm run --silent lint')
  },

  async bundles() {
    await built('app', 'office')
    console.log('\n▸ Release bundles for Android, iOS and the web')
    await run('node scripts/checkBundles.js')
  },

  async server() {
    await built('sqlite')
    if (!findProgram(['curl'])) skipped.add(NO_CURL)
    const files = testsIn('rules', 'server', 'dev', 'test').filter(
      (file) => !/^test.(browser|install|proxy)\b/.test(file)
    )
    await runNodeTests('Rules and server tests', files)
  },

  async browser() {
    if (!chromiumPath) {
      skipped.add(NO_CHROMIUM)
      return 'skipped'
    }
    await built('sqlite', 'app', 'office')
    await runNodeTests('Browser tests', testsIn('test/browser'))
  },

  async app() {
    await built('sqlite')
    console.log('\n▸ App tests, as iOS and as Android')
    await run('npm test --silent -- --maxWorkers=2', { cwd: 'app' })
  },

  async long() {
    await built('sqlite')
    if (!findProgram(['caddy'])) skipped.add(NO_CADDY)
    const files = testsIn('test/faults', 'test/guards', 'test/proxy')
    await runNodeTests('Long runs', files, {
      minutes: 60,
      env: { TEST_KILLS: '100', TEST_FUZZ_ROUNDS: '100' },
    })
  },

  async install() {
    await built('app', 'office')
    await runNodeTests('Install tests', testsIn('test/install'), {
      minutes: 90,
    })
  },
}

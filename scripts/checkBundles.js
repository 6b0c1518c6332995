// Bundles every release, and fails if one holds a module or a login from dev/.
import { readFile, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { DEMO_PASSWORD } from '../dev/accounts.js'
import { emailOf, logins } from '../dev/plant/people.js'
import { expoEnv } from './builds.js'
import { StepError, exitPlainly, root, run } from './steps.js'

const OUT = '.cache/bundles'
const NOT_RELEASED = /^[./]*(dev|test|bench)\//
const testLogins = [DEMO_PASSWORD, ...logins.map(emailOf)]

const bundles = {
  Android: `${OUT}/app/_expo/static/js/android`,
  iOS: `${OUT}/app/_expo/static/js/ios`,
  web: `${OUT}/app/_expo/static/js/web`,
  'back office': `${OUT}/office`,
}

async function readAll(folder, pattern) {
  const names = await readdir(join(root, folder), { recursive: true })
  return Promise.all(
    names
      .filter((name) => pattern.test(name))
      .map((name) => readFile(join(root, folder, name), 'utf8'))
  )
}

async function bundle() {
  // Expo ships no Hermes compiler for Linux on Arm.
  const isLinuxOnArm = process.platform === 'linux' && process.arch === 'arm64'
  await run(
    `npx expo export --platform all --source-maps --output-dir ../${OUT}/app${isLinuxOnArm ? ' --no-bytecode' : ''}`,
    { cwd: 'app', env: expoEnv }
  )
  await run(
    `npx vite build --logLevel warn --sourcemap --emptyOutDir --outDir ../${OUT}/office`,
    { cwd: 'office' }
  )
}

async function checkModules(name, folder) {
  const maps = await readAll(folder, /\.map$/)
  const sources = maps.flatMap((map) => JSON.parse(map).sources)
  if (!sources.some((source) => /^[./]*rules\//.test(source))) {
    throw new StepError(`The ${name} bundle's source map cannot be read`)
  }
  const strays = sources.filter((source) => NOT_RELEASED.test(source))
  if (strays.length > 0) {
    throw new StepError(`The ${name} bundle holds ${strays.join(', ')}`)
  }
  console.log(`${name}: ${sources.length} modules, none from dev/`)
}

async function checkText(folder) {
  const files = await readAll(folder, /\.(js|hbc|html)$/)
  const stray = testLogins.find((text) =>
    files.some((file) => file.includes(text))
  )
  if (stray) throw new StepError(`${folder} holds the test login ${stray}`)
}

async function checkBundles() {
  await bundle()
  for (const entry of Object.entries(bundles)) await checkModules(...entry)
  for (const folder of [OUT, 'app/dist', 'office/dist']) await checkText(folder)
}

await checkBundles().catch(exitPlainly)

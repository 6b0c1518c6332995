// Runs before anything is installed, so it may import only Node's own modules.
import { spawn } from 'node:child_process'
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const root = fileURLToPath(new URL('..', import.meta.url))

const NOT_SOURCE = /^(node_modules|dist|android|ios|\..*|.*\.test\.js)$/

// A step that failed and has said why: shown with no stack.
export class StepError extends Error {}

export function exitPlainly(error) {
  console.error(error instanceof StepError ? `\n✗ ${error.message}` : error)
  process.exit(1)
}

export async function run(
  command,
  { cwd = '.', env, minutes = 15, title = command } = {}
) {
  const [program, ...args] = command.split(' ')
  const child = spawn(program, args, {
    cwd: join(root, cwd),
    env: { ...process.env, ...env },
    // A shell would not pass the time-out on, but Windows needs one for npm.
    shell: process.platform === 'win32',
    stdio: 'inherit',
    timeout: minutes * 60_000,
  })
  const [status] = await once(child, 'exit')
  if (child.killed)
    throw new StepError(`"${title}" ran over ${minutes} minutes`)
  if (status !== 0) throw new StepError(`"${title}" failed`)
}

// Like Promise.all, but a failure leaves nothing running behind it.
export async function together(promises) {
  await Promise.allSettled(promises)
  return Promise.all(promises)
}

function addToHash(hash, path) {
  const full = join(root, path)
  if (!statSync(full).isDirectory())
    return hash.update(path).update(readFileSync(full))
  for (const name of readdirSync(full).sort()) {
    if (!NOT_SOURCE.test(name)) addToHash(hash, join(path, name))
  }
}

// Does `work` unless `output` is there and was made from these very `inputs`.
export async function whenChanged({ name, title, inputs, output }, work) {
  const hash = createHash('sha256')
  for (const path of inputs) addToHash(hash, path)
  const digest = hash.digest('hex')
  const stamp = join(root, '.cache', `${name}.stamp`)
  const isCurrent =
    existsSync(join(root, output)) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === digest
  if (isCurrent) return
  console.log(`\n▸ ${title}`)
  await work()
  mkdirSync(join(root, '.cache'), { recursive: true })
  writeFileSync(stamp, digest)
}

// `npm test` runs the usual parts, and `npm test -- lint server` only those named.
import { builds } from './builds.js'
import { StepError, exitPlainly } from './steps.js'

const USUAL = ['lint', 'bundles', 'server', 'browser', 'app']

async function test(names) {
  await builds.install()
  const { parts, skipped } = await import('./testParts.js')
  const unknown = names.find((name) => !Object.hasOwn(parts, name))
  if (unknown) {
    const known = Object.keys(parts).join(', ')
    throw new StepError(`"${unknown}" is not one of the parts: ${known}`)
  }

  const report = []
  async function runInTurn(lane) {
    for (const name of lane) {
      const start = performance.now()
      try {
        if ((await parts[name]()) === 'skipped') continue
        const seconds = Math.round((performance.now() - start) / 1000)
        report.push(`✓ ${name} (${seconds} s)`)
      } catch ({ message }) {
        report.push(`✗ ${name}: ${message}`)
        process.exitCode = 1
      }
    }
  }

  // These need no SQLite, so they run while it compiles and beside the tests.
  const isStatic = (name) => ['lint', 'bundles'].includes(name)
  await Promise.all([
    runInTurn(names.filter(isStatic)),
    runInTurn(names.filter((name) => !isStatic(name))),
  ])

  for (const what of skipped) report.push(`! Skipped ${what}`)
  if (skipped.size > 0 && process.env.CI === 'true') {
    report.push('✗ With CI=true, nothing may be skipped.')
    process.exitCode = 1
  }
  console.log(`\n${report.join('\n')}`)
}

const named = process.argv.slice(2)
await test(named.length > 0 ? named : USUAL).catch(exitPlainly)

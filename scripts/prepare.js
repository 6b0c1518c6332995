// Installs and builds whatever is out of date, or only the steps that are named.
import { builds } from './builds.js'
import { exitPlainly, together } from './steps.js'

async function prepare(names) {
  if (names.includes('install')) await builds.install()
  const rest = names.filter((name) => name !== 'install')
  await together(rest.map((name) => builds[name]()))
}

const named = process.argv.slice(2)
await prepare(named.length > 0 ? named : Object.keys(builds)).catch(exitPlainly)

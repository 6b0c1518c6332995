// Installs and builds whatever is out of date, or only the steps that are named.
import { builds } from './builds.js'

const named = process.argv.slice(2)
for (const step of named.length > 0 ? named : Object.keys(builds)) {
  await builds[step]()
}

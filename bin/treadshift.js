#!/usr/bin/env node
import { program } from 'commander'
import { serve } from '../server/serve.js'
import { readSettings } from '../server/settings.js'
import { version } from '../server/version.js'

program.name('treadshift').version(version)
program.command('serve').action(async () => {
  const settings = readSettings(process.env)
  const { setupPath } = await serve(settings)
  if (setupPath) console.log(settings.publicUrl + setupPath)
})
await program.parseAsync()

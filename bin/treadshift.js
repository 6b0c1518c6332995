#!/usr/bin/env node
import { existsSync } from 'node:fs'
import { program } from 'commander'
import { StartError, readSettings } from '../server/settings.js'
import { version } from '../server/version.js'

const settingsHelp = `
Settings, from the environment or a .env file in the current folder:
  TREADSHIFT_DATA_DIR      the data folder (./data)
  TREADSHIFT_DATABASE_URL  postgres://… (none: SQLite in the data folder)
  TREADSHIFT_HOST          the address to listen on (0.0.0.0)
  TREADSHIFT_PORT          the port to listen on (8443)
  TREADSHIFT_PUBLIC_URL    the address that staff use (https://HOSTNAME:PORT)
  TREADSHIFT_TLS_CERT      a PEM certificate (none: a plant CA is made)
  TREADSHIFT_TLS_KEY       its PEM key
  TREADSHIFT_BEHIND_PROXY  true: plain HTTP on loopback, for a proxy (false)
  TREADSHIFT_SMTP_URL      smtp://… or smtps://… (none: no mail)
  TREADSHIFT_MAIL_FROM     the sender of that mail
  TREADSHIFT_BACKUP_DIR    where daily backups go (DATA_DIR/backups)
  TREADSHIFT_BACKUPS_KEPT  how many are kept; 0 makes none (7)
  TREADSHIFT_LOG_LEVEL     error, warn, info or debug (info)`

// A command loads only its own code.
const from =
  (module) =>
  async (...args) => {
    if (existsSync('.env')) process.loadEnvFile()
    const settings = readSettings(process.env)
    await (await import(module)).default(settings, ...args)
  }

// Keys, the database and backups are for their owner only.
process.umask(0o077)

program
  .name('treadshift')
  .description("The plant server for Treadshift's phone app and back office.")
  .version(version)
  .addHelpText('after', settingsHelp)
program
  .command('serve')
  .description('serve the API, the back office and the web version of the app')
  .action(from('./serve.js'))
program
  .command('backup')
  .argument('<file>')
  .description('write the database, photos and plant certificate to one file')
  .action(from('./backup.js'))
program
  .command('restore')
  .argument('<file>')
  .description('fill an empty data folder and database from a backup')
  .action(from('./restore.js'))
program
  .command('reset-admin')
  .argument('[email]')
  .description('print a link that lets a locked-out admin choose a password')
  .action(from('./resetAdmin.js'))

await program.parseAsync().catch((error) => {
  // A failed system call, such as a missing file, names its own cause.
  if (!(error instanceof StartError || error.syscall)) throw error
  program.error(error.message)
})

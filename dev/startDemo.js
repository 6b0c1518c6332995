import { randomBytes } from 'node:crypto'
import { networkInterfaces } from 'node:os'
import { program } from 'commander'
import { memoize } from 'es-toolkit'
import { DEMO_PASSWORD } from './accounts.js'
import { controlPage } from './controlPage.js'
import { startCureFeeder } from './cureFeeder.js'
import { startMailCatcher } from './mailCatcher.js'
import { emailOf, logins } from './plant/people.js'
import { addPhotos } from './plant/photos/index.js'
import { buildStandIn } from './standIn.js'

export const demoCommand = program
  .option('--port <number>', "the demo server's port", '8080')
  .option('--lan', 'open it to phones on this network, with random passwords')

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
  program.error('--lan needs a network, and this machine is on none.')

export const originOf = ({ port, lan }) =>
  `http://${lan ? lanAddress() : 'localhost'}:${port}`

const greeting = (origin, local, passwordOf) => `
The Treadshift demo is running. Nothing in it is kept.

  Phone app        ${origin}/
  Back office      ${origin}/office/
  Faults and mail  ${local}/dev

${logins.map((login) => `  ${emailOf(login).padEnd(28)}${passwordOf(login)}`).join('\n')}
`

// Serves the demo plant, and prints how to use it.
export async function startDemo({ port, lan }) {
  const origin = originOf({ port, lan })
  const passwordOf = memoize((_login) =>
    lan ? randomBytes(6).toString('hex') : DEMO_PASSWORD
  )
  const { inbox, settings } = await startMailCatcher()
  const plant = await buildStandIn({
    passwordOf,
    settings: { ...settings, publicUrl: origin },
  })
  const { app, faults } = plant

  app.register(controlPage, { prefix: '/dev', faults, inbox })
  startCureFeeder(plant)
  await app
    .listen({ host: lan ? '0.0.0.0' : '127.0.0.1', port: Number(port) })
    .catch((error) => {
      if (error.code !== 'EADDRINUSE') throw error
      program.error(`Port ${port} is in use. Add "-- --port NUMBER".`)
    })
  console.log(greeting(origin, originOf({ port }), passwordOf))
  await addPhotos(plant)
}

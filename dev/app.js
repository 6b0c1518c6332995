// Runs the phone app under Expo, with live reload, against the demo.
import { spawn } from 'node:child_process'
import { expoEnv } from '../scripts/builds.js'
import { demoCommand, originOf, startDemo } from './startDemo.js'

const command = demoCommand
  .name('npm run app --')
  .argument('[options for expo start...]')
  .allowUnknownOption()
  .parse()
const options = command.opts()

const isDemoRunning = await fetch(`http://127.0.0.1:${options.port}/dev`).then(
  ({ ok }) => ok,
  () => false
)
if (!isDemoRunning) await startDemo(options)

spawn(
  [
    'npx expo start',
    options.lan ? '--lan' : '--localhost',
    ...command.args,
  ].join(' '),
  {
    cwd: new URL('../app', import.meta.url),
    env: {
      ...expoEnv,
      TREADSHIFT_APP_SERVER_URL: originOf(options),
      ...process.env,
    },
    shell: true,
    stdio: 'inherit',
  }
).on('exit', (code) => process.exit(code ?? 1))

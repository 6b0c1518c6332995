import { once } from 'es-toolkit'
import { SECOND } from '#rules/time.js'
import { serve } from '../server/serve.js'
import { plantCertificatePath } from '../server/tls/plantCertificate.js'

const STOP_WITHIN = 25 * SECOND
const REACHED_AS_LOCALHOST = ['0.0.0.0', '::', '127.0.0.1', '::1', 'localhost']

function originsOf({ publicUrl, behindProxy, host, port }) {
  const local = `${behindProxy ? 'http' : 'https'}://localhost:${port}`
  return REACHED_AS_LOCALHOST.includes(host) && local !== publicUrl
    ? [publicUrl, local]
    : [publicUrl]
}

function greeting(settings, { setupPath, isNewAuthority }) {
  const { publicUrl, dataDir, behindProxy, tlsCert } = settings
  const paragraphs = [
    [
      'Treadshift is running.',
      `  Phone app    ${publicUrl}/`,
      `  Back office  ${publicUrl}/office/`,
      `  Data folder  ${dataDir}`,
    ],
    isNewAuthority && [
      'This address has a new plant certificate, and every phone needs to install it:',
      `  ${publicUrl}/api/plant-certificate`,
      `  ${plantCertificatePath(settings)}`,
    ],
    setupPath && [
      'Create the first admin here. The link works once, within 24 hours:',
      ...originsOf(settings).map((origin) => `  ${origin}${setupPath}`),
    ],
    setupPath &&
      !behindProxy &&
      !tlsCert && [
        'The browser shows a certificate warning until it trusts the plant certificate. Choose to continue.',
      ],
  ]
  return paragraphs
    .filter(Boolean)
    .map((lines) => `\n${lines.join('\n')}\n`)
    .join('')
}

function stopOnSignal(app) {
  const stop = once(async (signal) => {
    app.log.info({ signal }, 'Finishing the requests under way')
    setTimeout(() => {
      app.log.warn('Stopped with connections still open')
      process.exit()
    }, STOP_WITHIN)
    await app.close()
    process.exit()
  })
  process.on('SIGTERM', stop).on('SIGINT', stop)
}

export default async function serveCommand(settings) {
  // A log that cannot be written, as on a full disk, must not stop the plant.
  process.stdout.on('error', () => {})
  const server = await serve(settings)
  stopOnSignal(server.app)
  console.log(greeting(settings, server))
}

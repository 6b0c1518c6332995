import { hostname } from 'node:os'
import { join, resolve } from 'node:path'
import { pickBy } from 'es-toolkit'
import * as z from 'zod'

// A fault that the operator can mend: shown as a message, with no stack.
export class StartError extends Error {}

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/
const url = (protocol, error) => z.url({ protocol, error }).optional()
const portError = 'must be a whole number from 1 to 65535'

const variables = z.object({
  TREADSHIFT_DATA_DIR: z.string().default('./data'),
  TREADSHIFT_DATABASE_URL: url(/^postgres(ql)?$/, 'must be a postgres:// URL'),
  TREADSHIFT_HOST: z.string().optional(),
  TREADSHIFT_PORT: z.coerce
    .number(portError)
    .int(portError)
    .min(1, portError)
    .max(65535, portError)
    .default(8443),
  TREADSHIFT_PUBLIC_URL: url(/^https$/, 'must be an https:// URL'),
  TREADSHIFT_TLS_CERT: z.string().optional(),
  TREADSHIFT_TLS_KEY: z.string().optional(),
  TREADSHIFT_BEHIND_PROXY: z
    .stringbool({ error: 'must be true or false' })
    .default(false),
  TREADSHIFT_SMTP_URL: url(/^smtps?$/, 'must be an smtp:// or smtps:// URL'),
  TREADSHIFT_MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an e-mail address')
    .optional(),
})

function conflictsIn(settings) {
  return [
    !settings.tlsCert !== !settings.tlsKey &&
      'TREADSHIFT_TLS_CERT and TREADSHIFT_TLS_KEY must be set together',
    settings.smtpUrl &&
      !settings.mailFrom &&
      'TREADSHIFT_MAIL_FROM must be set with TREADSHIFT_SMTP_URL',
    settings.behindProxy &&
      !LOOPBACK.test(settings.host) &&
      'TREADSHIFT_HOST must be a loopback address when TREADSHIFT_BEHIND_PROXY is true, as that traffic is not encrypted',
  ].filter(Boolean)
}

export function readSettings(env) {
  const { data, error } = variables.safeParse(pickBy({ ...env }, Boolean))
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${path} ${message}`)
    throw new StartError(lines.join('\n'))
  }
  const dataDir = resolve(data.TREADSHIFT_DATA_DIR)
  const { TREADSHIFT_PORT: port, TREADSHIFT_BEHIND_PROXY: behindProxy } = data
  const settings = {
    dataDir,
    database: data.TREADSHIFT_DATABASE_URL ?? join(dataDir, 'treadshift.db'),
    host: data.TREADSHIFT_HOST ?? (behindProxy ? '127.0.0.1' : '0.0.0.0'),
    port,
    publicUrl: new URL(
      data.TREADSHIFT_PUBLIC_URL ?? `https://${hostname()}:${port}`
    ).origin,
    tlsCert: data.TREADSHIFT_TLS_CERT,
    tlsKey: data.TREADSHIFT_TLS_KEY,
    behindProxy,
    smtpUrl: data.TREADSHIFT_SMTP_URL,
    mailFrom: data.TREADSHIFT_MAIL_FROM,
  }
  const conflicts = conflictsIn(settings)
  if (conflicts.length > 0) throw new StartError(conflicts.join('\n'))
  return settings
}

import { hostname } from 'node:os'
import { join, resolve } from 'node:path'
import { pickBy } from 'es-toolkit'
import * as z from 'zod'

// A fault that the operator can mend: shown as a message, with no stack.
export class StartError extends Error {}

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/
const url = (protocol, error) => z.url({ protocol, error }).optional()
const logLevels = ['error', 'warn', 'info', 'debug']

function wholeNumber(min, max) {
  const error = `must be a whole number from ${min} to ${max}`
  return z.coerce.number(error).int(error).min(min, error).max(max, error)
}

const variables = z.object({
  TREADSHIFT_DATA_DIR: z.string().default('./data'),
  TREADSHIFT_DATABASE_URL: url(/^postgres(ql)?$/, 'must be a postgres:// URL'),
  TREADSHIFT_HOST: z.string().optional(),
  TREADSHIFT_PORT: wholeNumber(1, 65535).default(8443),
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
  TREADSHIFT_BACKUP_DIR: z.string().optional(),
  TREADSHIFT_BACKUPS_KEPT: wholeNumber(0, 365).default(7),
  TREADSHIFT_LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(logLevels, `must be one of ${logLevels.join(', ')}`))
    .default('info'),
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

export const sqliteFileIn = (dataDir) => join(dataDir, 'treadshift.db')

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
    database: data.TREADSHIFT_DATABASE_URL ?? sqliteFileIn(dataDir),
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
    backupDir: resolve(data.TREADSHIFT_BACKUP_DIR ?? join(dataDir, 'backups')),
    backupsKept: data.TREADSHIFT_BACKUPS_KEPT,
    logLevel: data.TREADSHIFT_LOG_LEVEL,
  }
  const conflicts = conflictsIn(settings)
  if (conflicts.length > 0) throw new StartError(conflicts.join('\n'))
  return settings
}

import { X509Certificate, createPrivateKey } from 'node:crypto'
import { mkdir, readFile } from 'node:fs/promises'
import { isIP } from 'node:net'
import { join } from 'node:path'
import writeFileAtomic from 'write-file-atomic'
import { DAY } from '#rules/time.js'
import { readIfThere } from '../operations/readIfThere.js'
import { StartError } from '../settings.js'
import { publicHost, serverNames } from './names.js'
import { plantCertificatePath, tlsFolder } from './plantCertificate.js'

const RENEW_WITH = 30 * DAY

const isExpiring = ({ validTo }) =>
  Date.parse(validTo) - Date.now() < RENEW_WITH

// Gives the file's PEM if its certificate `isGood`, and else replaces it.
async function keepIssued(path, isGood, issue) {
  const stored = await readIfThere(path)
  if (stored && isGood(new X509Certificate(stored))) return stored
  const pem = await issue(await import('./issue.js'))
  await writeFileAtomic(path, pem, { mode: 0o600 })
  return pem
}

async function plantCredentials(settings) {
  const folder = tlsFolder(settings)
  await mkdir(folder, { recursive: true, mode: 0o700 })

  // Each host's CA is kept, so that a mistyped address or a wrong clock does
  // not cost the one that every phone has installed.
  const host = publicHost(settings)
  const authorityPem = await keepIssued(
    join(folder, `ca-${encodeURIComponent(host)}.key`),
    () => true,
    ({ issueAuthority }) => issueAuthority(host)
  )
  const authority = new X509Certificate(authorityPem)
  const published = await readIfThere(plantCertificatePath(settings))
  const isNewAuthority = published !== authority.toString()
  if (isNewAuthority) {
    await writeFileAtomic(plantCertificatePath(settings), authority.toString())
  }

  const names = serverNames(settings)
  const pem = await keepIssued(
    join(folder, 'server.key'),
    (certificate) =>
      !isExpiring(certificate) &&
      Date.parse(certificate.validFrom) <= Date.now() &&
      certificate.verify(authority.publicKey) &&
      names.every((name) =>
        isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name)
      ),
    ({ issueServerCertificate }) => issueServerCertificate(authorityPem, names)
  )
  return { credentials: { cert: pem, key: pem }, isNewAuthority }
}

async function givenCredentials({ tlsCert, tlsKey }) {
  try {
    const credentials = {
      cert: await readFile(tlsCert, 'utf8'),
      key: await readFile(tlsKey, 'utf8'),
    }
    const certificate = new X509Certificate(credentials.cert)
    if (!certificate.checkPrivateKey(createPrivateKey(credentials.key))) {
      throw new Error('the key belongs to another certificate')
    }
    return { credentials }
  } catch ({ message }) {
    throw new StartError(
      `TREADSHIFT_TLS_CERT and TREADSHIFT_TLS_KEY must name the PEM files of a certificate and its key (${message})`
    )
  }
}

// Gives `{ credentials, isNewAuthority }`, and first makes or renews what is due.
export const loadCredentials = (settings) =>
  settings.tlsCert ? givenCredentials(settings) : plantCredentials(settings)

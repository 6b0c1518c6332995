import { X509Certificate } from 'node:crypto'
import { join } from 'node:path'
import { isoTime } from '#rules/time.js'
import { readIfThere } from '../operations/readIfThere.js'

export const tlsFolder = ({ dataDir }) => join(dataDir, 'tls')

export const plantCertificatePath = (settings) =>
  join(tlsFolder(settings), 'ca.pem')

// The CA that phones install, as PEM. Null when the server uses none of its own.
export const readPlantCertificate = async (settings) =>
  settings.behindProxy || settings.tlsCert
    ? null
    : readIfThere(plantCertificatePath(settings))

export async function readCertificateFacts(settings) {
  const pem = await readPlantCertificate(settings)
  if (!pem) return null
  const { fingerprint256, validTo } = new X509Certificate(pem)
  return {
    fingerprint: fingerprint256,
    expiresAt: isoTime(Date.parse(validTo)),
  }
}

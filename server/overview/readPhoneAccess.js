import { isIPv4 } from 'node:net'
import { uniq } from 'es-toolkit'
import { serverNames } from '../tls/names.js'
import { readCertificateFacts } from '../tls/plantCertificate.js'

// Plant Wi-Fi may not resolve the server's name, so the certificate's LAN addresses are offered too.
export async function readPhoneAccess(settings) {
  const certificate = await readCertificateFacts(settings)
  const lanUrls = serverNames(settings)
    .filter((name) => certificate && isIPv4(name) && !name.startsWith('127.'))
    .map((address) => `https://${address}:${settings.port}`)
  return { addresses: uniq([settings.publicUrl, ...lanUrls]), certificate }
}

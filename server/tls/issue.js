import 'reflect-metadata'
import { KeyObject, createPrivateKey } from 'node:crypto'
import { isIP } from 'node:net'
import { AsnConvert } from '@peculiar/asn1-schema'
import * as asn1 from '@peculiar/asn1-x509'
import * as x509 from '@peculiar/x509'
import { uniq } from 'es-toolkit'
import { DAY } from '#rules/time.js'
import { privateRanges } from './names.js'

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const AUTHORITY_LIFE = 20 * 365 * DAY
// iOS refuses a server certificate that lasts much longer than two years.
const SERVER_LIFE = 365 * DAY

const newKeys = () =>
  crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])

// It starts a day early, for phones whose clock is behind.
const validFor = (life) => ({
  notBefore: new Date(Date.now() - DAY),
  notAfter: new Date(Date.now() + life),
})

// A certificate and its key share a file, so that neither is ever replaced alone.
const asPem = (certificate, { privateKey }) =>
  [
    certificate.toString('pem'),
    KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }),
  ].join('\n')

function nameConstraints(host) {
  const bits = { 4: 32, 6: 128 }[isIP(host)]
  const hosts = uniq(['localhost', ...(bits ? [] : [host])])
  const ranges = uniq([...privateRanges, ...(bits ? [`${host}/${bits}`] : [])])
  const subtrees = [
    ...hosts.map((dNSName) => ({ dNSName })),
    ...ranges.map((iPAddress) => ({ iPAddress })),
  ].map((name) => new asn1.GeneralSubtree({ base: new asn1.GeneralName(name) }))
  const constraints = new asn1.NameConstraints({
    permittedSubtrees: new asn1.GeneralSubtrees(subtrees),
  })
  return new x509.Extension(
    asn1.id_ce_nameConstraints,
    true,
    AsnConvert.serialize(constraints)
  )
}

export async function issueAuthority(host) {
  const keys = await newKeys()
  const { keyCertSign, cRLSign } = x509.KeyUsageFlags
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: [{ CN: [`Treadshift plant CA for ${host}`.slice(0, 64)] }],
    keys,
    signingAlgorithm: ALGORITHM,
    ...validFor(AUTHORITY_LIFE),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(keyCertSign | cRLSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      nameConstraints(host),
    ],
  })
  return asPem(certificate, keys)
}

export async function issueServerCertificate(authorityPem, names) {
  const authority = new x509.X509Certificate(
    x509.PemConverter.decodeFirst(authorityPem)
  )
  const signingKey = await crypto.subtle.importKey(
    'pkcs8',
    createPrivateKey(authorityPem).export({ type: 'pkcs8', format: 'der' }),
    ALGORITHM,
    false,
    ['sign']
  )
  const keys = await newKeys()
  const certificate = await x509.X509CertificateGenerator.create({
    subject: 'CN=Treadshift server',
    issuer: authority.subjectName,
    publicKey: keys.publicKey,
    signingKey,
    signingAlgorithm: ALGORITHM,
    ...validFor(SERVER_LIFE),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        names.map((value) => ({ type: isIP(value) ? 'ip' : 'dns', value }))
      ),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(authority.publicKey),
    ],
  })
  return asPem(certificate, keys)
}

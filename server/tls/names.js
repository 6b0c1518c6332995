import { networkInterfaces } from 'node:os'
import { uniq } from 'es-toolkit'
import ipaddr from 'ipaddr.js'

// With the public host and localhost, all that the plant CA can vouch for.
export const privateRanges = [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1/128',
  'fc00::/7',
]

const ranges = { private: privateRanges.map((text) => ipaddr.parseCIDR(text)) }
const isPrivate = (address) =>
  ipaddr.subnetMatch(ipaddr.parse(address), ranges) === 'private'

export const publicHost = ({ publicUrl }) =>
  new URL(publicUrl).hostname.replace(/^\[|\]$/g, '')

// One address outside the CA's constraints would void the whole certificate.
export const serverNames = (settings, interfaces = networkInterfaces()) =>
  uniq([
    publicHost(settings),
    'localhost',
    '127.0.0.1',
    ...Object.values(interfaces)
      .flat()
      .map(({ address }) => address)
      .filter(isPrivate),
  ])

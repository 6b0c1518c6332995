const { mkdir, writeFile } = require('fs/promises')
const { join } = require('path')
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins')

const policy = (allowsCleartext) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsCleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`

async function writePolicies(mod) {
  // Only a development build may speak plain HTTP, to Metro and to the demo.
  for (const [build, allowsCleartext] of [
    ['main', false],
    ['debug', true],
  ]) {
    const folder = join(
      mod.modRequest.platformProjectRoot,
      `app/src/${build}/res/xml`
    )
    await mkdir(folder, { recursive: true })
    await writeFile(
      join(folder, 'network_security_config.xml'),
      policy(allowsCleartext)
    )
  }
  return mod
}

function namePolicy(mod) {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
  $['android:networkSecurityConfig'] = '@xml/network_security_config'
  return mod
}

// Android trusts a CA that the user installed, such as the plant's, only if the app says so.
module.exports = (config) =>
  withAndroidManifest(
    withDangerousMod(config, ['android', writePolicies]),
    namePolicy
  )

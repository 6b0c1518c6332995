import assert from 'node:assert/strict'
import { execSync } from 'node:child_process'
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { after, before, describe, it } from 'node:test'
import { difference, uniq } from 'es-toolkit'
import { expoEnv } from '../scripts/builds.js'
import { root } from '../scripts/steps.js'

const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const LIBRARY_MANIFEST = 'android/src/main/AndroidManifest.xml'
const INFO = 'ios/Treadshift/Info.plist'

// A copy, so that a developer's own android/ and ios/ stay untouched.
const copy = join(root, '.cache/prebuild')
const read = (path) => readFileSync(join(copy, 'app', path), 'utf8')
const allOf = (pattern, text) =>
  [...text.matchAll(pattern)].map((match) => match[1]).sort()
const removeCopy = () => rmSync(copy, { recursive: true, force: true })

describe('the native projects that expo prebuild writes', () => {
  before(() => {
    removeCopy()
    const appParts = [
      'package.json',
      'app.config.js',
      'assets',
      'locales',
      'plugins',
    ].map((part) => `app/${part}`)
    for (const part of ['package.json', 'rules', ...appParts]) {
      cpSync(join(root, part), join(copy, part), { recursive: true })
    }
    execSync(
      `node "${join(root, 'node_modules/expo/bin/cli')}" prebuild --no-install`,
      {
        cwd: join(copy, 'app'),
        env: { ...process.env, ...expoEnv, CI: '1' },
        stdio: 'pipe',
      }
    )
  })
  after(removeCopy)

  it('ask Android only for what the app uses, with no backup', () => {
    const manifest = read(MANIFEST)
    assert.deepEqual(allOf(/permission\.(\w+)"\/>/g, manifest), [
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ])
    for (const part of [
      'allowBackup="false"',
      'scheme="treadshift"',
      'windowSoftInputMode="adjustResize"',
      '@drawable/notification_icon',
      '@xml/network_security_config',
    ]) {
      assert.ok(manifest.includes(part), part)
    }
    assert.match(
      read('android/gradle.properties'),
      /AsyncStorage_db_size_in_MB=128/
    )
  })

  it('gain no other permission from the manifests of the libraries', () => {
    const manifests = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map((name) => join(root, 'node_modules', name, LIBRARY_MANIFEST))
      .filter(existsSync)
      .map((path) => readFileSync(path, 'utf8'))
    const named = (text) =>
      uniq(allOf(/<uses-permission[^>]*permission\.(\w+)/g, text))
    assert.deepEqual(
      difference(named(manifests.join()), named(read(MANIFEST))),
      [
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
      ]
    )
  })

  it('have their identifier, icons, splash screen, link scheme and background task', () => {
    const resources = 'android/app/src/main/res'
    for (const [path, part] of [
      ['android/app/build.gradle', /applicationId 'com.treadshift.app'/],
      [`${resources}/mipmap-anydpi-v26/ic_launcher.xml`, /<monochrome/],
      [`${resources}/values/styles.xml`, /@drawable\/splashscreen_logo/],
      [
        'ios/Treadshift.xcodeproj/project.pbxproj',
        /PRODUCT_BUNDLE_IDENTIFIER = "?com.treadshift.app/,
      ],
      [
        'ios/Treadshift/Images.xcassets/AppIcon.appiconset/Contents.json',
        /\.png/,
      ],
      ['ios/Treadshift/SplashScreen.storyboard', /image="SplashScreenLogo"/],
      [INFO, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>treadshift</],
      [INFO, /UIBackgroundModes<\/key>.*<string>processing</s],
      [INFO, /BGTaskSchedulerPermittedIdentifiers/],
    ])
      assert.match(read(path), part)
  })

  it('carry a build number that rises with the version', () => {
    const [, code, name] = read('android/app/build.gradle').match(
      /versionCode (\d+)\s+versionName "(.+)"/
    )
    const [major, minor, patch] = name.split('.').map(Number)
    assert.equal(Number(code), major * 1e6 + minor * 1e3 + patch)
    assert.match(
      read(INFO),
      new RegExp(`CFBundleVersion</key>\\s*<string>${code}<`)
    )
  })

  it("let Android trust the plant's CA, and refuse plain HTTP in a release", () => {
    const policy = read(
      'android/app/src/main/res/xml/network_security_config.xml'
    )
    assert.match(policy, /cleartextTrafficPermitted="false"/)
    assert.match(policy, /certificates src="user"/)
  })

  it("keep the app's documents out of an iPhone's backup", () => {
    assert.match(
      read('ios/Treadshift/AppDelegate.swift'),
      /isExcludedFromBackup = true[^}]+didFinishLaunchingWithOptions/
    )
  })

  it('ask iOS only for what the app uses, each with its reason', () => {
    const info = read(INFO)
    const explained = allOf(
      /NS(\w+)UsageDescription<\/key>\s*<string>Treadshift /g,
      info
    )
    assert.deepEqual(explained, [
      'Camera',
      'FaceID',
      'LocalNetwork',
      'PhotoLibrary',
    ])
    assert.deepEqual(allOf(/NS(\w+)UsageDescription/g, info), explained)
    assert.doesNotMatch(info, /<string>(audio|remote-notification)</)
    assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false/)
    assert.doesNotMatch(
      read('ios/Treadshift/Treadshift.entitlements'),
      /aps-environment/
    )
  })
})

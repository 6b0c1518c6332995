const { version } = require('../package.json')
const { colors } = require('../rules/theme.js')
const permissionTexts = require('./locales/permissions.json')

const appId = process.env.TREADSHIFT_APP_ID ?? 'com.treadshift.app'
// Device management hands out an update only if this has risen.
const buildNumber = version
  .split('.')
  .reduce((sum, part) => sum * 1000 + parseInt(part), 0)

module.exports = {
  name: 'Treadshift',
  slug: 'treadshift',
  scheme: 'treadshift',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.canvas,
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, ios]) => [
      language,
      { ios },
    ])
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts.en,
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.canvas,
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', themeColor: colors.bar },
  plugins: [
    // The first plugin's changes are made last.
    './plugins/withoutRemotePush',
    './plugins/withPlantCertificate',
    './plugins/withLargeStorage',
    './plugins/withoutIosBackup',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: colors.action },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: colors.canvas,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    'expo-background-task',
    'expo-local-authentication',
    'expo-secure-store',
  ],
  extra: { serverUrl: process.env.TREADSHIFT_APP_SERVER_URL },
}

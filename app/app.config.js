const { version } = require('../package.json')
const { colors } = require('../rules/theme.js')

const appId = process.env.TREADSHIFT_APP_ID ?? 'com.treadshift.app'
const cameraPermission =
  'Treadshift uses the camera to scan labels and to photograph faults.'

module.exports = {
  name: 'Treadshift',
  slug: 'treadshift',
  scheme: 'treadshift',
  version,
  userInterfaceStyle: 'dark',
  backgroundColor: colors.canvas,
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: { package: appId, allowBackup: false },
  web: { output: 'single', themeColor: colors.bar },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
  ],
  extra: { serverUrl: process.env.TREADSHIFT_APP_SERVER_URL },
}

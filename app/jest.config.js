const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/../test/jest/setUp.js'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^#rules/(.*)$': '<rootDir>/../rules/$1',
    '^#jest/(.*)$': '<rootDir>/../test/jest/$1',
    // Its Node build, so that the app calls a real server.
    '^axios$': require.resolve('axios'),
  },
})

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 240_000,
}

// These packages ship ES modules or untranspiled source, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@lobehub',
  '@shopify/flash-list',
  'mobx',
  'react-error-boundary',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
]
const transformIgnorePatterns = [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`]

const createPlatformProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/{acceptance,app/components,app/screens,app/services}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.js'],
  transformIgnorePatterns,
})

export default {
  testTimeout: 60_000,
  // Each screen suite leaves a copy of React Native in its worker's heap.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // file-type exports no entry for the `require` condition, which Jest resolves with.
      moduleNameMapper: { '^file-type$': '<rootDir>/node_modules/file-type/index.js' },
      testMatch: ['<rootDir>/tests/{domain,server,dev,plugins,app/api,app/store,app/messages}/**/*.test.js'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
}

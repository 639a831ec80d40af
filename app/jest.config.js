/** Prefixes of the packages that publish untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@react-navigation',
  '@shopify/flash-list',
  'p-timeout',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/../test/app'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/../test/app/support/setup.ts'],
    clearMocks: true,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
};

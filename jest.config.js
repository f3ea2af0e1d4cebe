const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@bam.tech',
  'country-to-currency',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  // Timers and the date are fake, so no test waits and "today" is Monday 11 January 2027.
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-11T09:00:00Z') },
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
};

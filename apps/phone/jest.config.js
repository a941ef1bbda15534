/** Packages that ship only as ES modules, or as source. */
const TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@shopify',
  '@?ark',
  'tinybase',
  'uuid',
  '@noble',
  'polylabel',
  'tinyqueue',
  'rbush',
  'quickselect',
  'country-to-currency',
  'saxen',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TO_TRANSFORM.join('|')})`,
    '/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // By itself Jest would use one of two cores.
  maxWorkers: 2,
  // The first test also pays for compiling the app.
  testTimeout: 360_000,
};

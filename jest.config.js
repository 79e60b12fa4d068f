const packagesToTransform = [
  '@gorhom',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'country-to-currency',
  'expo-checkbox',
  'immer',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  // test/toothShapes.test.ts loads server modules, which import a .ts file by its .js name.
  moduleNameMapper: { '^(\\./toothShapes)\\.js$': '$1' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/support/setUp.ts'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `node_modules/(?!${packagesToTransform.join('|')})`,
  ],
};

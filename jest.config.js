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

import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';

const developmentImports = {
  group: [
    '**/dev/**',
    '**/test/**',
    '**/e2e/**',
    '**/server/**',
    'react-native-web',
    'react-dom',
  ],
  message: 'src/ must not import development code.',
};

const nativeImports = {
  group: [
    '@react-native-async-storage/async-storage',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-*',
    '!react-native-gesture-handler',
    '!react-native-safe-area-context',
    '!react-native-svg',
  ],
  message: 'Import native-only libraries in src/services/device/native/.',
};

// Node and Chromium implement these APIs, so no test would fail on their use.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const missingIntlProperties = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

export default [
  {
    ignores: [
      'server',
      'android',
      'ios',
      'build',
      'test-results',
      'src/services/api/generated*.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['src/services', 'src/shared', 'src/utils'],
              from: ['src/components', 'src/routes', 'src/screens'],
              message: 'services/, shared/ and utils/ must not import UI code.',
            },
          ],
        },
      ],
      'react-native/no-color-literals': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [developmentImports, nativeImports] },
      ],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingIntlProperties.map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['toSorted', 'groupBy'].map(property => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'src/ must not branch on the browser preview.',
        },
      ],
    },
  },
  {
    files: ['src/services/device/native/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports] }],
    },
  },
  {
    files: ['dev/**'],
    rules: { 'no-alert': 'off' },
  },
];

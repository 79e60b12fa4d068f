import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { importZones } from './eslint.domains.js';

const TABLES_WITH_ACTIVE_VIEW = [
  'appointment_grants',
  'booking_requests',
  'days_off',
  'enrolments',
  'memberships',
  'patient_links',
  'weekly_hours',
];

export default defineConfig(
  { ignores: ['dist', '.files'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    extends: [importX.flatConfigs.typescript],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `TemplateElement[value.raw=/((?<!DELETE )FROM |JOIN |^\\s*)(${TABLES_WITH_ACTIVE_VIEW.join('|')})(\\s|[),]|$)/]`,
          message:
            "Read the table's active_* view, which hides the rows of deleted organisations.",
        },
        {
          selector: 'ExportNamedDeclaration[source.value=/repository/]',
          message:
            'A repository is private to its domain. Export a service function, or a fragment from a .sql.ts file.',
        },
        {
          selector:
            "CallExpression[callee.object.name=/^(db|pool|transaction)$/][callee.property.name='query']",
          message:
            'Use a function of db/query.ts or sendStatement, which apply the query timeout.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/test/**', '**/bench/**'],
              message: 'src/ must not import development code.',
            },
          ],
        },
      ],
    },
  },
);

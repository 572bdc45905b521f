import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { translatableScreens } from './eslint.language.js';
import { importLayers } from './eslint.layers.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'backend/tests/**', 'e2e/**'];

/** Imports run one way. Tests may reach anywhere. */
function mayNotImport(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

/** TypeScript, Node and browsers all accept these. */
const MISSING_ON_PHONES = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'data',
    'test-results',
    'packages/shared/locales/compiled',
    'apps/mobile/{android,ios}',
  ]),
  {
    ignores: ['apps/mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    // TypeScript resolves imports already, and knows the platform suffixes.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off', 'import/named': 'off' },
  },
  {
    files: ['apps/mobile/**/*.js', '**/*.phone.test.tsx', 'apps/mobile/**/testing/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Jest's mock factories load their modules themselves.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['apps/mobile/**', 'packages/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_PHONES.map((name) => ({
          ...name,
          message: 'Hermes, which runs the app on phones, lacks it.',
        })),
      ],
    },
  },
  { ...importLayers, ignores: TESTS },
  translatableScreens(TESTS),
  mayNotImport(['apps/mobile/**'], ['**/backend/**'], 'The app reaches the server through api-client.'),
  mayNotImport(
    ['packages/shared/**'],
    ['@fundbook/*', 'node:*', 'react*', '**/backend/**'],
    'Shared code is pure.',
  ),
  mayNotImport(
    ['packages/api-client/**'],
    ['node:*', 'react*', '**/backend/**', '**/apps/**'],
    'The client needs only shared code.',
  ),
  mayNotImport(['backend/**'], ['**/apps/**'], 'The server needs only shared code.'),
);

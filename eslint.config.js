import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Imports run one way. Tests may reach anywhere. */
function mayNotImport(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const APP_LAYERS = ['app', 'components', 'hooks', 'context', 'lib', 'constants'];
const appLayers = APP_LAYERS.map((layer, index) =>
  mayNotImport(
    [`apps/mobile/${layer}/**`],
    [...APP_LAYERS.slice(0, index).flatMap((above) => [`@/${above}/*`, `../**/${above}/*`]), '**/backend/**'],
    `The app's imports run ${APP_LAYERS.join(' → ')} → api-client → shared.`,
  ),
);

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
  appLayers,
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
  mayNotImport(
    ['backend/src/*/*.ts'],
    ['**/routes', '**/apps/**'],
    'Imports run routes → services → common → shared.',
  ),
  ...[0, 1, 2].map((depth) =>
    mayNotImport(
      [`backend/src/common/${'*/'.repeat(depth)}*`],
      [`${'../'.repeat(depth + 1)}*`],
      'Common code knows no domain.',
    ),
  ),
);

import { readdirSync } from 'node:fs';
import path from 'node:path';

import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

/** Each layer may import the layers after it, and none before it. */
function createLayerZones(parentDirectory, layers) {
  const resolveLayer = names => names.map(name => path.join(parentDirectory, name));
  return layers.slice(1).map((layer, index) => ({
    target: resolveLayer(layer),
    from: resolveLayer(layers.slice(0, index + 1).flat()),
    message: `Imports run one way: ${layers.map(names => names.join(', ')).join(' → ')}.`,
  }));
}

/** None of the given directories may import another. */
function createIsolationZones(directories) {
  return directories.map(target => ({
    target,
    from: directories.filter(directory => directory !== target),
  }));
}

const screenDirectories = readdirSync(path.join(import.meta.dirname, 'app/src/screens')).map(
  name => `app/src/screens/${name}`,
);

const importZones = [
  ...createLayerZones('.', [
    ['dev', 'test', 'bench', 'server/test'],
    ['app', 'server/src', 'office', 'game'],
    ['domain', 'brand'],
  ]),
  ...createIsolationZones(['app', 'server', 'office', 'game']),
  ...createLayerZones('app/src', [
    ['navigation'],
    ['screens'],
    ['features'],
    ['components', 'services'],
    ['libs'],
  ]),
  ...createIsolationZones(['app/src/components', 'app/src/services']),
  ...createIsolationZones(screenDirectories),
  { target: ['app/src/!(native)/**', 'app/src/App.tsx'], from: 'app/src/native' },
  ...createLayerZones('server/src', [
    ['receipts', 'quiz', 'game', 'gifts'],
    ['draws', 'points'],
    ['rewards'],
    ['card'],
  ]),
  { target: 'server/src/platform', from: 'server/src', except: ['./platform'] },
];

export default defineConfig(
  {
    ignores: [
      '**/dist',
      'test-results',
      '**/.cache',
      '**/*.generated.ts',
      'app/android',
      'app/ios',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    // ESLint's own parser does not count JSX as a use of a variable.
    languageOptions: { globals: globals.node, parser: typescript.parser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'vitest.config.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'app/tsconfig.json', 'dev/src/phone/tsconfig.json'],
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{app,office,dev}/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{app,domain}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'crypto',
        'structuredClone',
        'Buffer',
      ],
      'no-restricted-imports': [
        'error',
        { name: 'moment-timezone', message: 'Import moment from the calendar module.' },
        { name: 'lodash', message: 'Import one function, since Metro does not tree-shake.' },
        { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use RecyclingList.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use a sheet or a toast.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Use a colour token.' },
        {
          selector: 'Property[key.name=/^font(Size|Weight)$/] > Literal',
          message: 'Use a text variant.',
        },
      ],
    },
  },
);

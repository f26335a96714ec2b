const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_FILES = ['index.ts', '{app,components,constants,hooks,services,stores,types,utils}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_METHODS = ['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload', 'openURL'];
const NETWORK_MESSAGE = 'App code must not use the network.';

const TOOLING_IMPORTS = {
  regex: '^(@|\\.{1,2})/(\\.\\./)*(dev|test|scripts)/',
  message: 'App code must not import from dev/, test/ or scripts/.',
};
const NETWORK_IMPORTS = {
  regex: '^((node:)?(https?|http2|net|tls|dgram|dns)|expo/fetch|expo-file-system/legacy|expo-network|axios)$',
  message: NETWORK_MESSAGE,
};
const DEVICE_IMPORTS = {
  regex:
    '^(expo-(sqlite|document-picker|file-system|sharing|linking|haptics|crypto)|react-native-worklets|@/services/device)(/|$)',
  message: 'Only services/device uses device modules. Other code receives them through AppServices.',
};
const UI_IMPORTS = {
  regex: '^(react|expo|@expo/|@react-navigation/|zustand|@/(app|components|hooks|stores)/)',
  message: 'This service also runs in Node and in the worker, so it must not import React, Expo or UI code.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, NETWORK_IMPORTS, ...patterns] }],
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_IMPORTS),
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, 'services/storage/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name=/^(runScript|runStatement|readRows)$/]',
          message: 'SQL belongs in services/storage.',
        },
      ],
    },
  },
  { files: ['index.ts', 'services/device/**'], ignores: TEST_FILES, rules: restrictImports() },
  {
    files: ['services/**', 'utils/**', 'types/**'],
    ignores: [...TEST_FILES, 'services/device/**'],
    rules: restrictImports(DEVICE_IMPORTS, UI_IMPORTS),
  },
]);

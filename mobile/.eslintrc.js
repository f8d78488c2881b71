const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Source must not import development code.',
};
const IOS_ADAPTERS = {
  group: ['**/device/ios', '**/device/ios/**', './ios/*'],
  message: 'Only index.js imports the iOS adapters.',
};
const NATIVE_LIBRARIES = {
  group: [
    '@mhpdev/react-native-speech',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sayem314/*',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-health',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    'react-native-sqlite-storage',
  ],
  message: 'Only src/device/ios imports native-only libraries.',
};
const IMPURE_MODULES = {
  group: ['react', 'react-native*', '**/device/**', '**/storage/**'],
  message: 'Pure modules import neither React, a device module nor storage.',
};

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'src/api/schema.ts'],
  rules: {
    curly: ['error', 'all'],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(DEVELOPMENT_CODE, IOS_ADAPTERS, NATIVE_LIBRARIES),
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'no-console': 'error',
      },
    },
    {
      files: ['src/device/ios/**', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEVELOPMENT_CODE),
    },
    {
      files: ['src/{planning,guidance,coverage,history}/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEVELOPMENT_CODE, NATIVE_LIBRARIES, IMPURE_MODULES),
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['test/**'], env: { jest: true, node: true } },
    { files: ['benchmarks/**', 'scripts/**'], env: { node: true } },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
  ],
};

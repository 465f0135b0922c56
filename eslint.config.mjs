import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const WHOLE_LODASH = {
  name: 'lodash',
  message: "Import 'lodash/<function>': it keeps the app small.",
};

const forbid = (files, group, message) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { paths: [WHOLE_LODASH], patterns: [{ group, message }] }],
  },
});

export default tseslint.config(
  { ignores: ['**/dist/', '**/.expo/', 'mobile/expo-env.d.ts'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{core,server,mobile}/src/**/*.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['mobile/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  forbid(
    ['core/src/**'],
    ['@meal-prep/*', 'react*', 'expo*', 'node:*', '**/mobile/**', '**/server/**'],
    'core is pure TypeScript, with no React, Expo or I/O.'
  ),
  forbid(['server/src/**'], ['@meal-prep/mobile*', '**/mobile/**'], 'The server uses core only.'),
  forbid(
    ['mobile/{app,src}/**'],
    ['@meal-prep/server*', '**/server/**'],
    'The app uses core only.'
  ),
  forbid(
    ['mobile/src/{screens,components}/**'],
    ['@meal-prep/server*', '**/server/**', '@/services/*', '**/services/*'],
    'Data runs one way: screen, hook, store, service.'
  )
);

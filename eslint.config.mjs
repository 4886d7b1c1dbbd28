import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importDirectionRule } from './scripts/lint/importDirectionRule.mjs';
import missingApis from './scripts/lint/missingHermesApis.json' with { type: 'json' };

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const APP_FILES = ['index.ts', '{src,content}/**/*.{ts,tsx}'];

const NATIVE_LIBRARIES = '^(expo|llama\\.rn|@react-native-community/|react-native-(?!tab-view$))';

const HERMES_MESSAGE = 'Hermes lacks this API, which tests on Node do not notice.';
/** React Native defines these, but without most members that their types declare. */
const INCOMPLETE_GLOBALS = ['navigator', 'process', 'window'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'generated']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    plugins: { project: { rules: { 'import-direction': importDirectionRule } } },
    rules: {
      'project/import-direction': 'error',
      'no-console': ['error', { allow: ['warn'] }],
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Only an entry point selects an implementation.' },
        ...[...missingApis.globals, ...INCOMPLETE_GLOBALS].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingApis.methods.map(property => ({ property, message: HERMES_MESSAGE })),
        ...Object.entries(missingApis.staticMembers).flatMap(([object, properties]) =>
          properties.map(property => ({ object, property, message: HERMES_MESSAGE })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^node:', message: HERMES_MESSAGE }] },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['index.ts', 'src/adapters/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Modal'],
              message: 'A native window stays above the lock screen. Call useDialogs instead.',
            },
          ],
          patterns: [
            { regex: NATIVE_LIBRARIES, message: 'Only src/adapters imports native libraries.' },
          ],
        },
      ],
    },
  },
);

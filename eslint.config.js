const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'mobile/test/**', 'e2e/**']

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'mobile/{android,ios}/',
    'packages/api-client/src/schema.ts',
    '{playwright-report,screenshots,test-results}/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      // These rules parse every imported package to repeat checks that TypeScript makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: "Import from 'date-fns/<function>': the index loads every function.",
          allowTypeImports: true,
        },
        {
          name: 'react',
          importNames: ['startTransition', 'useTransition'],
          message:
            'FlashList mutates its layouts during render, so it throws if React interrupts a render with new `data`.',
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/dev/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage'],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: `${__dirname}/mobile`,
          zones: [
            { target: '.', from: ['./dev', './test'] },
            { target: './features', from: './app' },
            { target: ['./components', './lib', './services'], from: ['./app', './features'] },
          ],
        },
      ],
    },
  },
])

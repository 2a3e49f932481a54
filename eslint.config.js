const expo = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**']

module.exports = defineConfig([
  globalIgnores(['build', 'dist', 'public', 'ios', 'android', '.expo', 'expo-env.d.ts']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    rules: {
      // These parse every imported package to find what TypeScript already knows.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './components', from: './app' },
            { target: './lib', from: ['./app', './components'] },
            { target: './modules', from: ['./app', './components', './lib'] },
          ].map((zone) => ({
            ...zone,
            message: 'Imports run one way: app, components, lib, modules.',
          })),
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the root doubles the bundle.',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
])

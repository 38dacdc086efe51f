import expo from 'eslint-config-expo/flat.js'
import { defineConfig } from 'eslint/config'
import globals from 'globals'

const PARTS = ['app', 'server', 'controller']
const TESTS = ['**/*.test.js', '**/*.phone-test.js']

const onlyProtocol = part => ({ target: `./${part}`, from: PARTS.filter(other => other !== part).map(p => `./${p}`) })

export default defineConfig([
  { ignores: ['dist/', '.data/', '.expo/', 'android/', 'ios/', 'test-results/', '**/node_modules/'] },
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...[...PARTS, 'protocol'].map(onlyProtocol),
            { target: [...PARTS, 'protocol'].map(part => `./${part}`), from: ['./cli', './scripts', './bench'] },
            { target: './app', from: './e2e' },
            {
              target: ['./app/api', './app/store', './app/domain'],
              from: ['components', 'context', 'device', 'hooks', 'navigation', 'screens'].map(f => `./app/${f}`),
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/{api,store,domain}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*'] }] },
  },
  {
    files: ['{server,controller,cli,scripts,bench,e2e,plugins}/**', '*.config.*', ...TESTS],
    languageOptions: { globals: globals.node },
    // Playwright calls its fixture callback `use`, which the rule takes for React's.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['**/*.phone-test.js', 'e2e/phone/**', 'app/device/testing/**'],
    languageOptions: { globals: globals.jest },
  },
])

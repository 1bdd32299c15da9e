import { builtinModules } from 'node:module'
import expoConfig from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

const forbidDirectories = (...names) => ({
  regex: `^(\\.\\.?/)+(${names.join('|')})/`,
  message: `This directory must not import ${names.join('/, ')}/. See docs/architecture.md.`,
})
const NATIVE_PACKAGES = {
  regex: '^(react$|react-native|@react-native|expo|@expo)',
  message: 'This directory must not import React, React Native or Expo.',
}
const NODE_BUILTINS = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'This directory runs on the phone and must not import Node built-ins.',
}
const AUTO_OBSERVABLE = {
  group: ['mobx'],
  importNames: ['makeAutoObservable'],
  message: 'Use makeObservable. Babel compiles #private members to properties, on which makeAutoObservable throws.',
}
const APP_PATTERNS = [forbidDirectories('dev', 'server', 'tests', 'services'), NODE_BUILTINS]

const restrictImports = (files, patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } })

export default defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'coverage']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['server/**', 'dev/**', 'benchmarks/**', 'tests/**', 'plugins/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  { files: ['server/index.js', 'dev/**', 'benchmarks/**'], rules: { 'no-console': 'off' } },
  { files: ['domain/**', 'server/**'], rules: { 'import/extensions': ['error', 'ignorePackages'] } },
  restrictImports(
    ['domain/**'],
    [forbidDirectories('app', 'server', 'dev', 'tests', 'benchmarks'), NATIVE_PACKAGES, NODE_BUILTINS],
  ),
  restrictImports(['server/**'], [forbidDirectories('app', 'dev', 'tests')]),
  restrictImports(['index.js'], [forbidDirectories('dev', 'server', 'tests')]),
  restrictImports(['App.js'], [forbidDirectories('dev', 'server', 'tests', 'app/services')]),
  restrictImports(['app/**'], APP_PATTERNS),
  restrictImports(['app/store/**', 'app/api/**'], [...APP_PATTERNS, NATIVE_PACKAGES, AUTO_OBSERVABLE]),
])

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const folders = (...names) => `^(\\.\\./)+(${names.join('|')})/`;
const packages = (...names) => `^(${names.join('|')})($|/)`;

/** Files under `files` may not import what matches any of `banned`. */
const direction = (files, message, ...banned) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [folders('backend', 'mobile'), ...banned].map((regex) => ({ regex, message })) },
    ],
  },
});

const SQL = packages('pg', 'sql-template-tag');

export default tseslint.config(
  { ignores: ['dist/', 'data/', 'data-demo/', '**/.expo/', 'e2e/results/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{domain,backend,mobile}/src/**', 'backend/demo/**', 'bench/**/*.ts', 'mobile/App.tsx'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/src/**', 'mobile/App.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/*.js', 'mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['*/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'off', 'no-empty-pattern': 'off' },
  },
  direction(
    ['domain/src/**'],
    'The domain has no I/O and imports neither the server nor the app.',
    '^node:',
    packages('express', 'pg', 'axios', 'react', 'react-native', 'expo'),
  ),
  direction(
    ['backend/src/{routes,controllers,middleware}/**'],
    'A request goes route → service → repository.',
    folders('repositories'),
    SQL,
  ),
  direction(
    ['backend/src/{services,jobs}/**'],
    'Services know neither HTTP nor SQL.',
    folders('routes', 'controllers', 'middleware'),
    packages('express'),
    SQL,
  ),
  direction(
    ['backend/src/{repositories,db}/**'],
    'Repositories are the last stop of a request.',
    folders('routes', 'controllers', 'middleware', 'services', 'jobs'),
    packages('express'),
  ),
  direction(
    ['mobile/src/{screens,navigation}/**'],
    'A screen reaches the server through api/ or offline/.',
    packages('axios', 'react-native-sse'),
    '/api/http$',
  ),
  direction(
    ['mobile/src/{components,hooks}/**'],
    'The kit knows no screens and no transport.',
    folders('screens'),
    packages('axios'),
  ),
  direction(
    ['mobile/src/{api,offline,store,storage,services,theme}/**'],
    'Data and device code knows no screens.',
    folders('screens', 'components'),
  ),
);

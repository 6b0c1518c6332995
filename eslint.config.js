import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

const parts = ['app', 'office', 'server', 'dev', 'test', 'bench']

// A part of the product imports rules/ and no other part.
const keepsToItself = (part) => ({
  files: [`${part}/**/*.{js,jsx}`],
  ignores: ['**/*.{test,config}.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(#|(\\.\\./)+)(${parts.filter((other) => other !== part).join('|')})/`,
            message: 'Code that two parts share belongs in rules/.',
          },
          ...(part === 'server'
            ? []
            : [
                {
                  regex: '^node:',
                  message: 'This runs on phones and in browsers.',
                },
              ]),
        ],
      },
    ],
    'no-console': 'error',
  },
})

const themeColours = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colours come from rules/theme.js.',
}

// A phone has only these of a browser's globals.
const onPhones = [
  ...['AbortController', 'Blob', 'FileReader', 'FormData', 'URL'],
  ...['TextDecoder', 'TextEncoder', 'queueMicrotask', 'structuredClone'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'performance'],
  ...['requestIdleCallback', 'cancelIdleCallback'],
]
const message = 'Browsers and Jest have this, but on phones it fails.'

// Such as `map.values().filter(…)`.
const iteratorHelper =
  'MemberExpression[property.name!="next"] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]'

const runsOnPhones = {
  files: ['{app,rules}/**/*.js'],
  ignores: [
    '**/*.{web,test,config}.js',
    'app/{public,plugins}/*',
    'rules/theme.js',
    // Only the server and the back office check a time zone.
    'rules/schemas/plant.js',
  ],
  rules: {
    'no-restricted-globals': [
      'error',
      ...[...Object.keys(globals.browser), 'Iterator', 'FinalizationRegistry']
        .filter((name) => !onPhones.includes(name))
        .map((name) => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message },
      { property: 'formatToParts', message },
      { object: 'RegExp', property: 'escape', message },
      { object: 'Array', property: 'fromAsync', message },
      { object: 'Map', property: 'groupBy', message },
      { object: 'Object', property: 'groupBy', message },
      { object: 'Intl', allowProperties: ['NumberFormat'], message },
    ],
    'no-restricted-syntax': [
      'error',
      themeColours,
      { selector: iteratorHelper, message },
      { selector: 'Literal[regex.flags=/v/]', message },
      { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message },
    ],
  },
}

export default [
  { ignores: ['**/dist/', '.cache/', 'data/', 'app/{android,ios,.expo}/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: [
      '{bin,server,dev,test,bench,scripts}/**',
      '**/*.{config,test}.js',
      'app/plugins/*',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['rules/**'],
    languageOptions: { globals: globals['shared-node-browser'] },
  },
  {
    files: ['{dev,test,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{app,office}/**/*.{js,jsx}', 'test/jest/**/*.js'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, __DEV__: 'readonly', require: 'readonly' },
    },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': ['error', themeColours],
    },
  },
  {
    files: ['app/**/*.test.js', 'test/jest/**'],
    languageOptions: { globals: globals.jest },
  },
  ...['rules', 'app', 'office', 'server'].map(keepsToItself),
  // The command is the server's front, and the one part of it that prints.
  { ...keepsToItself('server'), files: ['bin/*.js'] },
  { files: ['bin/*.js'], rules: { 'no-console': 'off' } },
  runsOnPhones,
]

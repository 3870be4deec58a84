const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

function declareGlobals(names) {
  return { globals: Object.fromEntries(names.map((name) => [name, 'readonly'])) };
}

const importBoundaries = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './e2e'],
    message: 'The release must build with dev/ and e2e/ deleted.',
  },
  {
    target: ['./src/*.js', './src/!(platform)/**'],
    from: './src/platform',
    message: 'Only the entry file imports native adapters. Read them from the platform context.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'playwright-report/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: importBoundaries }],
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            "BinaryExpression[left.property.name='OS'][right.value='web']",
            "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          ].join(', '),
          message: 'The app targets phones. Put browser code in dev/web-adapters.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.web.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Put browser code in dev/web-adapters.' },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'src/testing/**', 'jest.setup.js'],
    languageOptions: declareGlobals([
      'afterAll',
      'afterEach',
      'beforeAll',
      'beforeEach',
      'describe',
      'expect',
      'it',
      'jest',
      'test',
    ]),
  },
  {
    files: ['**/*.config.js', 'dev/scripts/**', 'e2e/**'],
    languageOptions: declareGlobals(['__dirname', 'Buffer']),
    rules: {
      // These files run in Node, where Metro does not inline `process.env`.
      'expo/no-env-var-destructuring': 'off',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);

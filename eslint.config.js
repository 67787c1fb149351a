const { builtinModules } = require('node:module');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The app's layers from top to bottom. A layer imports only itself and those below it. */
const APP_LAYERS = [
  ['app'],
  ['components', 'hooks', 'stores', 'contexts'],
  ['services', 'modules', 'constants', 'locales'],
  ['domain'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'benchmarks'];

const APP_FILES = ['index.ts', `{${APP_DIRECTORIES.join(',')}}/**/*.{ts,tsx}`];
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point from app to components, hooks and stores, to services, to domain.',
  })),
  { target: ['index.ts', ...APP_DIRECTORIES], from: ['server'] },
  {
    target: ['server'],
    from: APP_DIRECTORIES.filter((directory) => directory !== 'domain'),
    message: 'The server shares only domain with the app.',
  },
  {
    target: ['index.ts', 'app.config.ts', 'plugins', 'server', ...APP_DIRECTORIES],
    from: DEVELOPMENT_DIRECTORIES,
    message: 'Production code must work without the development directories.',
  },
];

const NODE_IMPORTS = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: "Node's modules do not exist on a phone.",
};
const UI_IMPORTS = {
  regex: '^(react|expo|@expo|@react-)',
  message: 'domain is pure: no React, no Expo.',
};

// Node and browsers support all of these, so no test would reveal them.
const HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toReversed' },
  { property: 'toSpliced' },
  { property: 'with' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not support it.' }));

const ITERATOR_SOURCES = '/^(keys|values|entries|matchAll)$/';
const ITERATOR_HELPERS =
  '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';

const APP_SYNTAX = [
  {
    selector: `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[callee.property.name=${ITERATOR_SOURCES}][callee.object.name!='Object']`,
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: "Literal[regex.flags=/v/], [callee.name='RegExp'][arguments.1.value=/v/]",
    message: 'Hermes does not support the regular expression flag v.',
  },
  {
    selector:
      "BinaryExpression[left.property.name='OS'][right.value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'The app has no web branches. Inject a fake from dev/ instead.',
  },
];

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|white$|black$)/i';
const COLOR_SYNTAX = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a theme token instead of a colour literal.',
};

const APP_GLOBALS = [
  { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
  ...['structuredClone', 'Iterator', 'Buffer', 'window', 'document', 'localStorage', 'crypto'].map(
    (name) => ({ name, message: 'It is not available on Hermes.' }),
  ),
];

module.exports = defineConfig([
  globalIgnores(['dist', 'coverage', 'screenshots', 'ios', 'android', '**/.expo']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // These parse every imported package, which is slow, to check what tsc checks.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // These concern Metro's inlining of process.env, so they apply only to the app.
    ignores: APP_FILES,
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...APP_GLOBALS],
      'no-restricted-imports': ['error', { patterns: [NODE_IMPORTS] }],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...APP_SYNTAX],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NODE_IMPORTS, UI_IMPORTS] }] },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...APP_SYNTAX, COLOR_SYNTAX] },
  },
  {
    files: ['**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'The bundler swaps no file. Inject a fake from dev/.' },
      ],
    },
  },
]);

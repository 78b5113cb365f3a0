const TOOLING_DIRECTORIES = ['**/dev/**', '**/test/**', '**/bench/**'];
const SERVER_MODULES = ['**/server/**', '@spritzfolk/server'];
const UI_DIRECTORIES = ['**/screens/**', '**/components/**', '**/hooks/**'];

function restrictImports(files, forbiddenPatterns) {
  const pattern = {
    group: [...TOOLING_DIRECTORIES, ...forbiddenPatterns],
    message: 'Imports go one way: see docs/architecture.md.',
  };
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns: [pattern]}]},
  };
}

// Browsers and Node.js have these, so only a phone would fail on them.
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    'structuredClone',
    'TextDecoder',
    'AggregateError',
    'Iterator',
    'crypto',
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'toSorted',
      'formatToParts',
      'groupBy',
      'fromAsync',
      'Segmenter',
      'ListFormat',
      'PluralRules',
      'RelativeTimeFormat',
      'DisplayNames',
      'supportedValuesOf',
    ].map(property => ({property, message: 'Hermes lacks it.'})),
  ],
  'no-restricted-syntax': [
    'error',
    {selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.'},
    {
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
      message: 'Hermes lacks iterator helpers. Spread into an array first.',
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'test-results/', '!.*.js'],
  env: {es2022: true},
  globals: {TextDecoder: 'readonly', TextEncoder: 'readonly'},
  rules: {curly: 'error', 'prefer-const': 'error'},
  overrides: [
    {files: ['*.jsx'], parser: '@babel/eslint-parser'},
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**'],
      env: {node: true},
    },
    {
      files: ['dev/browser/**', 'test/e2e/**', 'bench/app/**'],
      env: {browser: true},
    },
    {files: ['test/app/**'], env: {jest: true}},
    {files: ['src/**', 'rules/**'], rules: HERMES_RULES},
    {files: ['src/**'], rules: {'react-native/no-color-literals': 'error'}},
    restrictImports(['index.js', 'App.jsx', 'src/**'], SERVER_MODULES),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      [...SERVER_MODULES, '**/screens/**'],
    ),
    restrictImports(['src/store/**'], [...SERVER_MODULES, ...UI_DIRECTORIES]),
    restrictImports(
      ['src/queries/**', 'src/device/**'],
      [...SERVER_MODULES, ...UI_DIRECTORIES, '**/store/**'],
    ),
    restrictImports(['server/**'], ['**/src/**']),
    restrictImports(['rules/**'], [...SERVER_MODULES, '**/src/**']),
  ],
};

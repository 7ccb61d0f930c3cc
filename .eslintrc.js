/** Imports point one way: each layer may use only the layers after it. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['stores'],
  ['services'],
  ['sleep'],
];
const folders = (names) => names.map((name) => `./src/${name}`);

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'build/', 'coverage/', 'test-results/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'never',
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './bench', './e2e', './__tests__', './scripts'],
          },
          ...LAYERS.slice(1).map((layer, index) => ({
            target: folders(layer),
            from: folders(LAYERS.slice(0, index + 1).flat()),
          })),
        ],
      },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "CallExpression[callee.property.name='tz'][callee.object.name!='dayjs']",
        message:
          'dayjs(x).tz() gives Invalid Date on Hermes. Use src/sleep/zones.',
      },
      {
        selector: "CallExpression[callee.name='useDeferredValue']",
        message:
          'Store updates can starve useDeferredValue. Use useDeferredValueWithTimeout.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      rules: {
        // Sleep data must reach neither a log nor the network.
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['src/sleep/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', '@react*', 'mobx*'] },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'bench/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
  ],
};

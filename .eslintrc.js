const importZones = require('./importLayers');

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true, node: true },
  ignorePatterns: ['lib/', 'build/', 'android/', 'ios/', 'test-results/'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['index.js', 'App.tsx', 'src/**', 'core/**'],
      excludedFiles: ['*.test.*'],
      extends: ['./test/phone/hermes.eslintrc.js'],
    },
    // import/no-cycle parses the whole import graph once for each parser in use.
    { files: ['*.js'], parser: '@typescript-eslint/parser' },
    // tsc does not check tests, so ESLint must find their undefined names.
    {
      files: ['test/**', '*.test.*'],
      env: { jest: true, browser: true },
      globals: { NodeJS: 'readonly' },
      rules: { 'no-undef': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-redeclare': 'off' },
    },
    {
      files: ['*.js', '*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'test/**'],
      plugins: ['import'],
      settings: {
        'import/resolver': 'typescript',
        'import/extensions': ['.js', '.ts', '.tsx'],
        'import/ignore': ['node_modules'],
        'import/parsers': { [require.resolve('./test/static/dependencyParser')]: ['.ts', '.tsx'] },
      },
      rules: {
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
        'import/no-cycle': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.*', 'src/api/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'react',
                importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
                message: 'FlashList mutates itself in render, and crashes after a discarded one.',
              },
            ],
            patterns: [
              { group: ['firebase/*'], message: 'Only src/api may import the Firebase SDK.' },
            ],
          },
        ],
      },
    },
    {
      files: ['src/stores/formats/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['@corklight/*', '../*'],
                allowTypeImports: true,
                message: 'A stored format must not change with live code; import only its types.',
              },
            ],
          },
        ],
      },
    },
  ],
};

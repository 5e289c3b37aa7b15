function restrictImports(...patterns) {
  const toolingPattern = {
    group: ['**/dev/**', '**/test/**'],
    message: 'Product code must not import from dev/ or test/.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [toolingPattern, ...patterns] }] };
}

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
      files: ['core/**', 'functions/**', 'catalog/**', 'scripts/**', 'src/api/**'],
      excludedFiles: ['*.test.*'],
      rules: restrictImports(),
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.*', 'src/api/**'],
      rules: restrictImports({
        group: ['firebase/*'],
        message: 'Only src/api may import the Firebase SDK.',
      }),
    },
  ],
};

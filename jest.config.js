// West of UTC, so that a calendar date that is read as UTC shows the wrong day.
process.env.TZ = 'America/Los_Angeles';

const nodeProject = {
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  transform: {
    '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }],
  },
  transformIgnorePatterns: ['/node_modules/(?!(uuid|jose|iconv-lite)/)'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        '<rootDir>/node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
        '<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/test/app/setup.js',
      ],
      clearMocks: true,
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        '/node_modules/(?!(.*react-native|@react-navigation|@shopify|@?firebase|uuid))',
      ],
      testMatch: ['<rootDir>/{src,test/app}/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: [
        '<rootDir>/{core,server_core,functions,catalog,scripts,dev,test/static}/**/*.test.ts',
      ],
    },
    { ...nodeProject, displayName: 'phone', testMatch: ['<rootDir>/test/phone/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'emulator',
      setupFilesAfterEnv: ['<rootDir>/test/support/emulatorSetup.ts'],
      testMatch: ['<rootDir>/test/{rules,functions}/**/*.test.ts'],
    },
  ],
};

// West of UTC, so that a calendar date that is read as UTC shows the wrong day.
process.env.TZ = 'America/Los_Angeles';

const swcTransform = ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }];

const nodeProject = {
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  transform: {
    '\\.m?[jt]s$': swcTransform,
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
      // These packages need only their module syntax converted. The preset's Babel takes the rest.
      transform: { '/node_modules/(@?firebase|@react-navigation|uuid)/.+\\.m?js$': swcTransform },
      transformIgnorePatterns: [
        '/node_modules/(?!(.*react-native|@react-navigation|@shopify|@?firebase|uuid))',
      ],
      testMatch: [
        '<rootDir>/{src,test/app}/**/*.test.{ts,tsx}',
        '<rootDir>/test/releases/device.test.ts',
      ],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: [
        '<rootDir>/{core,server_core,functions,catalog,scripts,dev,test/static}/**/*.test.ts',
        '<rootDir>/test/releases/commands.test.ts',
      ],
    },
    { ...nodeProject, displayName: 'llama', testMatch: ['<rootDir>/test/llama/**/*.test.ts'] },
    { ...nodeProject, displayName: 'phone', testMatch: ['<rootDir>/test/phone/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'emulator',
      setupFilesAfterEnv: ['<rootDir>/test/support/emulatorSetup.ts'],
      testMatch: [
        '<rootDir>/test/{rules,functions}/**/*.test.ts',
        '<rootDir>/test/releases/*.emulator.test.ts',
      ],
    },
  ],
};

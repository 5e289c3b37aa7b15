require('./test/support/v8Flags');
const { createBatchedProject } = require('./test/support/createBatchedProject');

// West of UTC, so that a calendar date that is read as UTC shows the wrong day.
process.env.TZ = 'America/Los_Angeles';

const swcTransform = ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }];

// Each read of a global goes through the sandbox's interceptor, which dominates numeric loops.
const sandboxInjectedGlobals = [
  'Array',
  'Infinity',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'Symbol',
];

// Node's crawler skips node_modules, which the default `find` command walks for each project.
const haste = { forceNodeFilesystemAPI: true };

const nodeProject = {
  haste,
  sandboxInjectedGlobals,
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  transform: {
    '\\.m?[jt]s$': swcTransform,
  },
  transformIgnorePatterns: ['/node_modules/(?!(uuid|jose|iconv-lite)/)'],
};

const reactNativeProject = {
  // Projects with one id share their transform cache.
  id: 'corklight-react-native',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  clearMocks: true,
  setupFilesAfterEnv: ['<rootDir>/test/app/idleCallback.js'],
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/test/app/transformer.js' },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|@react-navigation|@shopify|@?firebase|uuid))',
  ],
};

function createPlatformProject(platform) {
  return {
    ...reactNativeProject,
    displayName: platform,
    haste: { ...haste, defaultPlatform: platform, platforms: [platform, 'native'] },
    setupFiles: ['@shopify/flash-list/jestSetup.js'],
    testMatch: ['<rootDir>/test/phone/app/*.test.ts'],
  };
}

const serverProject = {
  ...nodeProject,
  displayName: 'server',
  testMatch: [
    '<rootDir>/{core,server_core,functions,catalog,scripts,dev,test/static}/**/*.test.ts',
    '<rootDir>/test/releases/commands.test.ts',
  ],
};

const emulatorProject = {
  ...nodeProject,
  displayName: 'emulator',
  setupFilesAfterEnv: ['<rootDir>/test/support/emulatorSetup.ts'],
  testMatch: [
    '<rootDir>/test/{rules,functions}/**/*.test.ts',
    '<rootDir>/test/releases/*.emulator.test.ts',
  ],
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...reactNativeProject,
      displayName: 'app',
      setupFiles: [
        '<rootDir>/node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
        '<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/test/app/setup.js',
      ],
      testMatch: [
        '<rootDir>/{src,test/app}/**/*.test.{ts,tsx}',
        '<rootDir>/test/releases/device.test.ts',
      ],
    },
    serverProject,
    createBatchedProject(serverProject),
    { ...nodeProject, displayName: 'llama', testMatch: ['<rootDir>/test/llama/**/*.test.ts'] },
    { ...nodeProject, displayName: 'phone', testMatch: ['<rootDir>/test/phone/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    emulatorProject,
    createBatchedProject(emulatorProject),
  ],
};

const sharedConfig = {
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1'},
  modulePathIgnorePatterns: ['<rootDir>/(server|bench|\\.local)/'],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!(uuid|p-limit|yocto-queue)/)'],
};

// `*.server.test.ts` needs Rust and PostgreSQL.
// `*.test.ts` runs in plain Node. `*.test.tsx` and the native adapters run under React Native's preset.
module.exports = {
  // It only ends a test that hangs: PDF tests take many seconds on a busy machine.
  testTimeout: 60_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/(src|dev|scripts)/**/*.test.ts'],
      testPathIgnorePatterns: ['/platform/native/', '\\.server\\.test\\.ts$'],
    },
    {
      ...nodeConfig,
      displayName: 'real-server',
      testMatch: ['<rootDir>/(src|dev)/**/*.server.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/dev/real-server/setTestTimeout.js'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      transform: {'\\.(jsx|mjs)$': 'babel-jest'},
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpComponentTests.js'],
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        // Metro uses the package's `react-native` field, which Jest ignores.
        '^react-native-camera-kit$': 'react-native-camera-kit/src',
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        // The fake platform needs the Node builds.
        '^axios$': require.resolve('axios'),
        '^ws$': require.resolve('ws'),
      },
      testMatch: [
        '<rootDir>/src/**/*.test.tsx',
        '<rootDir>/src/shared/platform/native/**/*.test.ts',
      ],
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@react-navigation|@dr.pogodin|@op-engineering|@gorhom|@gluestack-ui|@shopify|immer|standard-navigation|uuid|p-limit|yocto-queue))',
      ],
    },
  ],
};

const preset = require('@react-native/jest-preset');

const PACKAGES_IN_ES_MODULES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

function project(system, tests) {
  return {
    preset: '@react-native/jest-preset',
    displayName: system,
    haste: { ...preset.haste, defaultPlatform: system },
    testEnvironment: './test/setup/environment.js',
    setupFilesAfterEnv: [
      '@shopify/flash-list/jestSetup',
      './test/setup/everyTest.ts',
    ],
    transform: {
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${PACKAGES_IN_ES_MODULES.join('|')})`,
    ],
    ...tests,
  };
}

module.exports = {
  // The first test of a file also waits for Babel to compile React Native.
  testTimeout: 120_000,
  projects: [
    project('ios', {
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}', '!**/*.android.test.*'],
    }),
    project('android', {
      testMatch: [
        '<rootDir>/test/**/*.android.test.tsx',
        '<rootDir>/test/phone/*.test.tsx',
        '!**/*.ios.test.*',
      ],
    }),
  ],
};

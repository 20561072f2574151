/** Packages that are published as ES modules, JSX or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@open-draft',
  'immer',
  'react-error-boundary',
  'react-redux',
  'rettime',
  'standard-navigation',
  'until-async',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  // msw resolves its interceptors only with Node's export conditions.
  testEnvironment: 'node',
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: '<rootDir>/src/testing/setTimeZone.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 30_000,
};

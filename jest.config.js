/** Packages that are published as ES modules, JSX or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom/bottom-sheet',
  '@shopify/flash-list',
  '@open-draft',
  'react-error-boundary',
  'rettime',
  'standard-navigation',
  'until-async',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  // Node's export conditions select CommonJS builds, which need no transform.
  testEnvironment: 'node',
  resolver: 'react-native-reanimated/jest/resolver',
  // The files that Metro bundles, where Node's builds behave differently or open real sockets.
  moduleNameMapper: {
    '^axios$': '<rootDir>/node_modules/axios/dist/browser/axios.cjs',
    '^(\\..*/(?:globals|polling-xhr|websocket))\\.node\\.js$': '$1.js',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  globalSetup: '<rootDir>/src/testing/setWorkerEnvironment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/src/testing/mockNativeModules.js',
  ],
  transform: {
    'node_modules/.+\\.(m?js|tsx?)$':
      '<rootDir>/src/testing/packageTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // React reads these for every element, and a global lookup is slow in Jest's sandbox.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Map',
    'Math',
    'Object',
    'Reflect',
    'Set',
    'String',
  ],
  // Jest's default on two cores is one worker.
  maxWorkers: 2,
  testTimeout: 60_000,
};

/* global jest, performance */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: require('./fakeNetworking').fakeNetworking,
}));

// The test renderer has no native views. bottom-sheet warns if a scroll view has no handle.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: () => 1,
  dispatchCommand() {},
  unstable_batchedUpdates: applyUpdates => applyUpdates(),
}));
jest.mock('react-native/Libraries/Renderer/shims/ReactFabric', () => ({
  findHostInstance_DEPRECATED: () => null,
}));

// The vehicle dropdown opens only after it has measured its trigger.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measureInWindow.mockImplementation(
  callback => callback(0, 0, 390, 44),
);

// The preset reports version 1000, for which the stack navigator selects a deprecated API.
const { PlatformConstants } = require('react-native').NativeModules;
const platformConstants = {
  ...PlatformConstants.getConstants(),
  reactNativeVersion: require('react-native').ReactNativeVersion,
};
PlatformConstants.getConstants = () => platformConstants;

// The preset's jest.fn would record React's millions of calls.
performance.now = () => Date.now();

/** Loads the value on first use, so a unit test does not pay for it. */
function defineLazyGlobal(name, loadValue) {
  Object.defineProperty(global, name, { configurable: true, get: loadValue });
}

// The preset skips React Native's InitializeCore, which installs these globals on a phone.
defineLazyGlobal(
  'XMLHttpRequest',
  () =>
    jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
);
defineLazyGlobal(
  'FormData',
  () => jest.requireActual('react-native/Libraries/Network/FormData').default,
);
defineLazyGlobal('WebSocket', () => require('./FakeWebSocket').FakeWebSocket);
defineLazyGlobal('navigator', () => ({ product: 'ReactNative' }));

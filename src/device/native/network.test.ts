import NetInfo from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('disables the third-party reachability probe before any subscription', () => {
  const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports the state %j as %s', (state, expectedIsConnected) => {
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});

it('bypasses the cached state on refresh', () => {
  network.refreshConnectivity();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

import NetInfo from '@react-native-community/netinfo';
import type { NetworkAdapter } from '../DeviceAdapters';

// By default, iOS polls clients3.google.com. Without that probe isInternetReachable is always
// false, so only isConnected is read. configure() removes all listeners and must run only once.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkAdapter = {
  subscribeToConnectivity: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),

  refreshConnectivity: () => {
    NetInfo.refresh().catch((error: unknown) =>
      console.warn('Cannot refresh the network state', error),
    );
  },
};

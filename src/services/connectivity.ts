import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';

import type { DeviceAdapters, Unsubscribe } from '../device/DeviceAdapters';
import { SECOND_MS } from '../domain/time';

const PROBE_INTERVAL_MS = 2 * SECOND_MS;
const PROBE_TIMEOUT_MS = 10 * SECOND_MS;

interface ConnectivityMonitor {
  startMonitoring(): Unsubscribe;
  /** Marks the app offline until the server answers a probe. */
  reportNoResponse(): void;
}

/** Keeps react-query's `onlineManager` true while the phone has a network and the server answers. */
export function createConnectivityMonitor({
  network,
  config,
}: DeviceAdapters): ConnectivityMonitor {
  let isConnected = true;
  let isServerReachable = true;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function updateOnlineState(): void {
    onlineManager.setOnline(isConnected && isServerReachable);
    clearTimeout(probeTimer);
    if (isConnected && !isServerReachable) {
      probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  async function probeServer(): Promise<void> {
    try {
      await axios.get(`${config.apiUrl}/health`, {
        timeout: PROBE_TIMEOUT_MS,
        validateStatus: null,
      });
      isServerReachable = true;
    } catch {
      // The next probe is scheduled below.
    }
    if (isConnected) updateOnlineState();
  }

  function handleConnectivityChange(isNowConnected: boolean): void {
    // After a network change, requests resume without waiting for a probe.
    if (isNowConnected && !isConnected) isServerReachable = true;
    isConnected = isNowConnected;
    updateOnlineState();
  }

  return {
    startMonitoring() {
      const unsubscribeFromNetwork = network.subscribeToConnectivity(
        handleConnectivityChange,
      );
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          focusManager.setFocused(appState !== 'background');
          if (appState === 'active') network.refreshConnectivity();
        },
      );

      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
        clearTimeout(probeTimer);
        isConnected = false;
      };
    },
    reportNoResponse() {
      isServerReachable = false;
      if (isConnected) updateOnlineState();
    },
  };
}

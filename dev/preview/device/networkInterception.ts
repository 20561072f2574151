import { API_PROXY_PATH } from '../shared/devApi';
import { deviceSettingsStore } from './deviceStores';

/** No blob has this URL, so a request for it ends in a network error. */
const UNREACHABLE_URL = `blob:${location.origin}/offline`;

/** Maps an HTTP or WebSocket URL on the server's host to the preview's proxy. */
function getProxiedUrl(url: string | URL, publicUrl: string): string {
  const { host, href, pathname, search } = new URL(url, location.href);
  return host === new URL(publicUrl).host
    ? `${location.origin}${API_PROXY_PATH}${pathname}${search}`
    : href;
}

export function resolveRequestUrl(
  url: string | URL,
  publicUrl: string,
): string {
  return deviceSettingsStore.getState().isOnline
    ? getProxiedUrl(url, publicUrl)
    : UNREACHABLE_URL;
}

/** Calls `disconnect` if the network is switched off before `connection` emits `endEventName`. */
function disconnectWhenOffline(
  connection: EventTarget,
  endEventName: string,
  disconnect: () => void,
): void {
  const unsubscribe = deviceSettingsStore.subscribe(({ isOnline }) => {
    if (!isOnline) disconnect();
  });
  connection.addEventListener(endEventName, unsubscribe);
}

/** Routes the traffic of `targetWindow` through the proxy, and fails it while the network is switched off. */
export function interceptNetwork(
  targetWindow: typeof window,
  publicUrl: string,
): void {
  targetWindow.XMLHttpRequest = class extends targetWindow.XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      super.open(method, resolveRequestUrl(url, publicUrl));
      disconnectWhenOffline(this, 'loadend', () => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      });
    }
  };

  targetWindow.WebSocket = class extends targetWindow.WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(getProxiedUrl(url, publicUrl), protocols);
      disconnectWhenOffline(this, 'close', () => this.close());
      if (!deviceSettingsStore.getState().isOnline) this.close();
    }
  };
}

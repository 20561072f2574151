import { getResponse } from 'msw';
import { DeviceEventEmitter } from 'react-native';

import { API_HANDLERS } from './apiHandlers';
import { phone } from './fakePhone';
import { server } from './fakeServer';

const MULTIPART_BOUNDARY = 'boundary';

let lastRequestId = 0;
const pendingRequests = new Map<number, () => void>();

/** Encodes the parts as the native module does, with a file's URI in place of its content. */
function encodeMultipart(formData: FormData): string {
  const parts = formData.getParts().map(part => {
    const headerLines = Object.entries(part.headers).map(
      ([name, value]) => `${name}: ${value}`,
    );
    const content = 'uri' in part ? part.uri : part.string;
    return [`--${MULTIPART_BOUNDARY}`, ...headerLines, '', content].join(
      '\r\n',
    );
  });
  return [...parts, `--${MULTIPART_BOUNDARY}--`, ''].join('\r\n');
}

function createRequest(
  method: string,
  url: string,
  headers: Record<string, string>,
  body: string | FormData | null,
): Request {
  if (!(body instanceof FormData)) {
    return new Request(url, { method, headers, body });
  }
  return new Request(url, {
    method,
    headers: {
      ...headers,
      'content-type': `${headers['content-type'] ?? 'multipart/form-data'}; boundary=${MULTIPART_BOUNDARY}`,
    },
    body: encodeMultipart(body),
  });
}

function completeRequest(
  requestId: number,
  error: string | null,
  isTimeout = false,
): void {
  abortRequest(requestId);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [
    requestId,
    error,
    isTimeout,
  ]);
}

function abortRequest(requestId: number): void {
  pendingRequests.get(requestId)?.();
  pendingRequests.delete(requestId);
}

async function deliverResponse(
  requestId: number,
  request: Request,
): Promise<void> {
  // The native module never answers within the call that sends the request.
  await Promise.resolve();
  if (!phone.isConnected || !server.isReachable) {
    return completeRequest(requestId, 'Connection failed');
  }

  server.requestLog.push({
    request: request.clone(),
    receivedAtMs: Date.now(),
  });
  DeviceEventEmitter.emit('didSendNetworkData', [requestId, 50, 100]);
  const response = await getResponse(
    [...server.overrideHandlers, ...API_HANDLERS],
    request,
  );
  if (!response) {
    throw new Error(
      `No handler for method=${request.method}, url=${request.url}`,
    );
  }
  if (response.type === 'error') {
    return completeRequest(requestId, 'Connection lost');
  }

  const responseText = await response.text();
  if (!pendingRequests.has(requestId)) return;
  const headers = {
    'content-type': response.headers.get('content-type') ?? '',
    date: new Date(Date.now() + server.clockOffsetMs).toUTCString(),
  };
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    requestId,
    response.status,
    headers,
    request.url,
  ]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, responseText]);
  completeRequest(requestId, null);
}

/**
 * Replaces RCTNetworking, the native module below React Native's XMLHttpRequest, so axios and
 * FormData run as they do on a phone. msw's handlers answer in memory; no socket is opened.
 */
export const fakeNetworking = {
  addListener: DeviceEventEmitter.addListener.bind(DeviceEventEmitter),
  abortRequest,
  sendRequest(
    method: string,
    _trackingName: string,
    url: string,
    headers: Record<string, string>,
    body: string | FormData | null,
    _responseType: string,
    _hasIncrementalUpdates: boolean,
    timeoutMs: number,
    onCreated: (requestId: number) => void,
  ): void {
    const requestId = ++lastRequestId;
    const timer =
      timeoutMs > 0
        ? setTimeout(
            () => completeRequest(requestId, 'Timed out', true),
            timeoutMs,
          )
        : undefined;
    pendingRequests.set(requestId, () => clearTimeout(timer));
    onCreated(requestId);
    deliverResponse(requestId, createRequest(method, url, headers, body)).catch(
      console.error,
    );
  },
};

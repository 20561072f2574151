declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

type CallState = 'connecting' | 'connected' | 'reconnecting' | 'ended';

type ErrorReason =
  | 'permission_denied'
  | 'media_unavailable'
  | 'insecure_context'
  | 'unauthorized';

export type PageMessage =
  | { type: 'ready' }
  | { type: 'state'; state: CallState }
  | { type: 'error'; reason: ErrorReason };

export type HostCommand =
  { type: 'set_muted'; isMuted: boolean } | { type: 'flip_camera' };

const isFramed = window.parent !== window;

export function postToHost(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(json);
  } else if (isFramed) {
    // The frame-ancestors directive already restricts the parent's origin.
    window.parent.postMessage(json, '*');
  }
}

/** react-native-webview dispatches its events from an injected script, so they are untrusted. */
function isFromHost(event: MessageEvent): boolean {
  if (window.ReactNativeWebView) return !event.isTrusted;
  return isFramed && event.source === window.parent;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function parseHostCommand(data: unknown): HostCommand | null {
  const value = typeof data === 'string' ? parseJson(data) : null;
  if (typeof value !== 'object' || value === null || !('type' in value))
    return null;
  if (value.type === 'flip_camera') return { type: value.type };
  if (
    value.type === 'set_muted' &&
    'isMuted' in value &&
    typeof value.isMuted === 'boolean'
  ) {
    return { type: value.type, isMuted: value.isMuted };
  }
  return null;
}

export function subscribeToHostCommands(
  onCommand: (command: HostCommand) => void,
): void {
  function handleMessage(event: Event): void {
    if (!(event instanceof MessageEvent) || !isFromHost(event)) return;
    const command = parseHostCommand(event.data);
    if (command) onCommand(command);
  }

  // Android dispatches a non-bubbling event on document, which window sees only while capturing.
  window.addEventListener('message', handleMessage, { capture: true });
}

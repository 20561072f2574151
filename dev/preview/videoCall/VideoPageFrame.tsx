import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { DOCUMENT_START_EVENT } from '../shared/devApi';

interface Props {
  /** The video page's URL on the server. The frame loads the same path from the preview's origin. */
  url: string;
  title: string;
  /** Called before any script of the page runs. */
  onDocumentStart: (pageWindow: typeof window) => void;
  onMessage: (message: string) => void;
  onError: () => void;
}

const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
};

export function VideoPageFrame({
  url,
  title,
  onDocumentStart,
  onMessage,
  onError,
}: Props): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { pathname, hash } = new URL(url);

  const handleMessage = useEffectEvent(onMessage);
  const handleDocumentStart = useEffectEvent(onDocumentStart);
  useLayoutEffect(() => {
    const frame = frameRef.current;
    function installBridge(): void {
      const pageWindow = frame?.contentDocument?.defaultView;
      if (!pageWindow) return;
      Object.assign(pageWindow, {
        ReactNativeWebView: {
          postMessage: (message: string) => handleMessage(message),
        },
      });
      handleDocumentStart(pageWindow);
    }
    frame?.addEventListener(DOCUMENT_START_EVENT, installBridge);
    return () =>
      frame?.removeEventListener(DOCUMENT_START_EVENT, installBridge);
  }, []);

  // An iframe also emits `load` for an error page, which never receives the bridge.
  function handleLoad(): void {
    const pageWindow = frameRef.current?.contentDocument?.defaultView;
    if (!pageWindow || !('ReactNativeWebView' in pageWindow)) onError();
  }

  return (
    <iframe
      ref={frameRef}
      src={pathname + hash}
      title={title}
      allow="camera; microphone; autoplay"
      style={FRAME_STYLE}
      onLoad={handleLoad}
    />
  );
}

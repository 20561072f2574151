import { useEffect, useRef, useState } from 'react';

import type { WebViewHandle } from '../../../device/DeviceAdapters';
import { SECOND_MS } from '../../../domain/time';
import type {
  VideoConnectionState,
  VideoPageCommand,
  VideoPageMessage,
} from '../../../domain/videoPage';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { VideoPageHandlers } from './VideoPage';

const MAX_AUTOMATIC_RELOAD_COUNT = 3;
const RELOAD_DELAY_MS = SECOND_MS;

type VideoCallState = VideoConnectionState | 'failed' | 'permission_denied';

interface VideoCall {
  state: VideoCallState;
  /** False after a failure or the end of the video. Unmounting the page discards its WebView. */
  isPageMounted: boolean;
  pageHandlers: VideoPageHandlers;
  isMuted: boolean;
  toggleMute: () => void;
  flipCamera: () => void;
  retryCall: () => void;
}

/** Tracks the video page's state, and loads the page again after a crash or a load error. */
export function useVideoCall(): VideoCall {
  const webViewRef = useRef<WebViewHandle>(null);
  const isOnline = useIsOnline();
  const [connectionState, setConnectionState] =
    useState<VideoConnectionState>('connecting');
  const [failure, setFailure] = useState<'page' | 'permission' | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const [isMuted, setIsMuted] = useState(false);
  const canReload =
    failure === 'page' && reloadCount < MAX_AUTOMATIC_RELOAD_COUNT;

  useEffect(() => {
    if (!canReload || !isOnline) return;
    const timer = setTimeout(() => {
      setReloadCount(count => count + 1);
      setFailure(null);
    }, RELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canReload, isOnline]);

  function sendCommand(command: VideoPageCommand): void {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }

  /** A reloaded page starts at `connecting`, but for the driver the same call is reconnecting. */
  function markDisconnected(): void {
    setConnectionState(state =>
      state === 'connecting' ? state : 'reconnecting',
    );
  }

  function handleFailure(cause: 'page' | 'permission'): void {
    setFailure(cause);
    markDisconnected();
  }

  function handleStateChange(state: VideoConnectionState): void {
    if (state === 'connecting') return markDisconnected();
    if (state === 'connected') setReloadCount(0);
    setConnectionState(state);
  }

  function handleMessage(message: VideoPageMessage): void {
    switch (message.type) {
      case 'ready':
        return sendCommand({ type: 'set_muted', isMuted });
      case 'state':
        return handleStateChange(message.state);
      case 'error':
        return handleFailure(
          message.reason === 'permission_denied' ? 'permission' : 'page',
        );
    }
  }

  function toggleMute(): void {
    setIsMuted(!isMuted);
    sendCommand({ type: 'set_muted', isMuted: !isMuted });
  }

  function retryCall(): void {
    setReloadCount(0);
    setFailure(null);
    if (connectionState === 'ended') markDisconnected();
  }
  useForegroundEffect(retryCall);

  function getState(): VideoCallState {
    if (failure === 'permission') return 'permission_denied';
    return failure && !canReload ? 'failed' : connectionState;
  }

  return {
    state: getState(),
    isPageMounted: failure === null && connectionState !== 'ended',
    pageHandlers: {
      ref: webViewRef,
      onMessage: handleMessage,
      onLoadFailure: () => handleFailure('page'),
    },
    isMuted,
    toggleMute,
    flipCamera: () => sendCommand({ type: 'flip_camera' }),
    retryCall,
  };
}

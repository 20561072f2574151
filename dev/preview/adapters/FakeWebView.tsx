import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { WebViewProps } from '../../../src/device/DeviceAdapters';
import { VIDEO_SCENES } from '../../artwork/videoScenes';
import { deviceSettingsStore } from '../device/deviceStores';
import { interceptNetwork } from '../device/networkInterception';
import { createSyntheticStream } from '../videoCall/syntheticStream';
import { VideoPageFrame } from '../videoCall/VideoPageFrame';

async function getDriverMedia(
  pageWindow: typeof window,
  constraints: MediaStreamConstraints = {},
): Promise<MediaStream> {
  const { camera, microphone } = deviceSettingsStore.getState();
  if (
    (constraints.video && camera !== 'granted') ||
    (constraints.audio && microphone !== 'granted')
  ) {
    throw new pageWindow.DOMException(
      `Permission denied: camera=${camera}, microphone=${microphone}`,
      'NotAllowedError',
    );
  }
  const isBackCamera = JSON.stringify(constraints).includes('"environment"');
  return createSyntheticStream(
    pageWindow,
    isBackCamera ? VIDEO_SCENES.carPark : VIDEO_SCENES.driver,
    constraints,
  );
}

/** Loads the real video page with the message bridge of react-native-webview on iOS. */
export function FakeWebView({
  ref,
  url,
  accessibilityLabel,
  onMessage,
  onError,
}: WebViewProps): ReactElement {
  const pageWindowRef = useRef<typeof window>(null);

  useImperativeHandle(ref, () => ({
    postMessage(data) {
      const pageWindow = pageWindowRef.current;
      pageWindow?.dispatchEvent(
        new pageWindow.MessageEvent('message', { data }),
      );
    },
  }));

  function handleDocumentStart(pageWindow: typeof window): void {
    if (!deviceSettingsStore.getState().isOnline) {
      pageWindow.stop();
      onError();
      return;
    }
    pageWindowRef.current = pageWindow;
    interceptNetwork(pageWindow, url);
    pageWindow.navigator.mediaDevices.getUserMedia = constraints =>
      getDriverMedia(pageWindow, constraints);
  }

  return (
    <VideoPageFrame
      url={url}
      title={accessibilityLabel}
      onDocumentStart={handleDocumentStart}
      onMessage={onMessage}
      onError={onError}
    />
  );
}

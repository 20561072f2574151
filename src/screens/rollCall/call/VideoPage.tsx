import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import type { WebViewHandle } from '../../../device/DeviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { SECOND_MS } from '../../../domain/time';
import { hasSameOrigin } from '../../../domain/urlOrigin';
import {
  buildVideoPageUrl,
  parseVideoPageMessage,
  type VideoPageMessage,
  type VideoSession,
} from '../../../domain/videoPage';

/** A WebView reports neither a script error nor a load that never ends. */
const READY_TIMEOUT_MS = 20 * SECOND_MS;

export interface VideoPageHandlers {
  ref: Ref<WebViewHandle>;
  onMessage: (message: VideoPageMessage) => void;
  onLoadFailure: () => void;
}

interface Props extends VideoPageHandlers {
  videoSession: VideoSession;
  selfViewTop: number;
}

/** One load of the server's video page. */
export function VideoPage({
  ref,
  videoSession,
  selfViewTop,
  onMessage,
  onLoadFailure,
}: Props): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { WebView, config } = useDevice();
  // Each poll can return a new token, and a changed URL would restart the call.
  const [url] = useState(() =>
    buildVideoPageUrl(videoSession, { language: i18n.language, selfViewTop }),
  );
  const [isReady, setIsReady] = useState(false);
  const handleTimeout = useEffectEvent(onLoadFailure);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => handleTimeout(), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function handleMessage(json: string): void {
    const message = parseVideoPageMessage(json);
    if (!message) return;
    setIsReady(true);
    onMessage(message);
  }

  // Android grants the camera to any page in the WebView, so only the server's own may load.
  if (!hasSameOrigin(url, config.apiUrl)) return null;
  return (
    <WebView
      ref={ref}
      url={url}
      accessibilityLabel={t('call.video')}
      onMessage={handleMessage}
      onError={onLoadFailure}
    />
  );
}

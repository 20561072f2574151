import { useSyncExternalStore, type ReactElement } from 'react';
import { useStoredState } from '../shared/storedState';
import { phoneFrameStore } from './phoneFrameStore';

const SCREEN_SIZE_PX = { width: 390, height: 844 };
const VERTICAL_MARGIN_PX = 28;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function PhoneFrame(): ReactElement {
  const { colorScheme, launchCount } = useStoredState(phoneFrameStore);
  const windowHeightPx = useSyncExternalStore(
    subscribeToResize,
    () => window.innerHeight,
  );
  const { width, height } = SCREEN_SIZE_PX;
  const scale = Math.min(1, (windowHeightPx - 2 * VERTICAL_MARGIN_PX) / height);

  return (
    <div
      className="phone-frame"
      style={{ width: width * scale, height: height * scale }}
    >
      <iframe
        key={launchCount}
        title="Phone"
        src="/phone.html"
        style={{ width, height, scale, colorScheme }}
      />
    </div>
  );
}

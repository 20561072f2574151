import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ReactElement,
} from 'react';
import type { CameraViewProps } from '../../../src/device/DeviceAdapters';
import {
  createDetectorJpeg,
  getDetectorImageUrl,
} from '../device/detectorPhoto';
import { deviceSettingsStore } from '../device/deviceStores';
import { useStoredState } from '../shared/storedState';
import './FakeCamera.css';

export function FakeCamera({
  ref,
  isActive,
  isTorchOn,
  onStarted,
  onError,
}: CameraViewProps): ReactElement {
  const { camera: permissionStatus, detectorReadingMgL: readingMgL } =
    useStoredState(deviceSettingsStore);
  const isRunning = isActive && permissionStatus === 'granted';

  const startCamera = useEffectEvent(() => {
    if (isRunning) onStarted({ hasTorch: true });
    else {
      onError(
        new Error(
          `Cannot start the camera: permissionStatus=${permissionStatus}`,
        ),
      );
    }
  });
  useEffect(() => {
    if (isActive) startCamera();
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    async capturePhoto(options) {
      if (!isRunning) throw new Error('capturePhoto requires a running camera');
      // Identical bytes would raise the server's duplicate_photo review flag.
      const tiltDegrees = -5 + 2 * Math.random();
      return createDetectorJpeg({ readingMgL, tiltDegrees }, options);
    },
  }));

  return (
    <div className="fake-camera" data-torch={isTorchOn}>
      {isRunning && (
        <img
          src={getDetectorImageUrl({ readingMgL })}
          alt=""
          draggable={false}
        />
      )}
    </div>
  );
}

import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {
  CameraDevice,
  CameraRef,
  DeviceFilter,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../DeviceAdapters';
import { captureJpeg } from './captureJpeg';

/**
 * The wide lens of a Pro iPhone cannot focus closer than about 20 cm. A multi-lens device
 * switches to the ultra-wide lens at that distance.
 */
const MULTI_LENS_FILTER: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'],
};

/** On a device with an ultra-wide lens, zoom factor 1 selects that lens instead of the wide lens. */
function getWideLensZoom(device: CameraDevice): number | undefined {
  const [firstSwitchFactor] = device.zoomLensSwitchFactors;
  if (firstSwitchFactor === undefined) return undefined;
  const hasUltraWideLens = device.physicalDevices.some(
    lens => lens.type === 'ultra-wide-angle',
  );
  return hasUltraWideLens ? firstSwitchFactor : undefined;
}

function logControlError(error: unknown): void {
  console.warn('Cannot set the camera zoom or torch mode', error);
}

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onStarted,
  onError,
}: CameraViewProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const device = useCameraDevice(
    'back',
    Platform.OS === 'ios' ? MULTI_LENS_FILTER : undefined,
  );
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({ capturePhoto: options => captureJpeg(photoOutput, options) }),
    [photoOutput],
  );

  // Camera applies its zoom and torchMode props before the session starts and passes their
  // failures to onError, so both are set through the controller of a running session.
  useEffect(() => {
    const zoom = isRunning && device ? getWideLensZoom(device) : undefined;
    if (zoom === undefined) return;
    cameraRef.current?.controller?.setZoom(zoom).catch(logControlError);
  }, [device, isRunning]);

  useEffect(() => {
    if (!isRunning || !device?.hasTorch) return;
    cameraRef.current?.controller
      ?.setTorchMode(isTorchOn ? 'on' : 'off')
      .catch(logControlError);
  }, [device, isRunning, isTorchOn]);

  if (!device) return null;

  const handleStarted = (): void => {
    setIsRunning(true);
    onStarted({ hasTorch: device.hasTorch });
  };

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // The accelerometer reports no orientation while the phone is held flat above the detector.
      orientationSource="interface"
      // Android's default SurfaceView ignores the opacity and transforms of screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

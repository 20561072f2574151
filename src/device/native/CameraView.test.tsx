import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

const mockController = { setZoom: jest.fn(), setTorchMode: jest.fn() };

jest.mock('react-native-vision-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
    useCameraDevice: jest.fn(),
    usePhotoOutput: jest.fn(),
    Camera: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => ({ controller: mockController }));
      return <View testID="camera" {...props} />;
    },
  };
});

function mockDevice({ lensTypes = [], ...overrides } = {}) {
  jest.mocked(useCameraDevice).mockReturnValue({
    hasTorch: true,
    zoomLensSwitchFactors: [],
    physicalDevices: lensTypes.map(type => ({ type })),
    ...overrides,
  });
}

function renderCameraView({ isTorchOn = false, isActive = true } = {}) {
  const callbacks = { onStarted: jest.fn(), onError: jest.fn() };
  render(
    <CameraView
      ref={createRef()}
      isActive={isActive}
      isTorchOn={isTorchOn}
      {...callbacks}
    />,
  );
  return callbacks;
}

function emitCameraEvent(eventName, ...eventData) {
  return act(async () =>
    fireEvent(screen.getByTestId('camera'), eventName, ...eventData),
  );
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  mockController.setZoom.mockResolvedValue(undefined);
  mockController.setTorchMode.mockResolvedValue(undefined);
  mockDevice();
});

it('renders nothing without a camera device', () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);

  renderCameraView();

  expect(screen.toJSON()).toBeNull();
});

it('requests JPEG instead of the HEIC default of iOS', () => {
  renderCameraView();

  expect(usePhotoOutput).toHaveBeenCalledWith(
    expect.objectContaining({ containerFormat: 'jpeg' }),
  );
});

it('stops the session while inactive', () => {
  renderCameraView({ isActive: false });

  expect(screen.getByTestId('camera')).toHaveProp('isActive', false);
});

it.each([
  ['ios', { physicalDevices: expect.arrayContaining(['ultra-wide-angle']) }],
  ['android', undefined],
])(
  'selects the back camera with the lens filter of %s',
  (platform, expectedFilter) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderCameraView();

    expect(useCameraDevice).toHaveBeenCalledWith('back', expectedFilter);
  },
);

it('reports the torch capability when the session starts', async () => {
  mockDevice({ hasTorch: false });
  const { onStarted } = renderCameraView();

  await emitCameraEvent('started');

  expect(onStarted).toHaveBeenCalledWith({ hasTorch: false });
});

it('does not set the torch before the session starts', () => {
  renderCameraView({ isTorchOn: true });

  expect(mockController.setTorchMode).not.toHaveBeenCalled();
});

it('does not set the torch on a device without one', async () => {
  mockDevice({ hasTorch: false });
  renderCameraView({ isTorchOn: true });

  await emitCameraEvent('started');

  expect(mockController.setTorchMode).not.toHaveBeenCalled();
});

it('turns the torch on after each session start', async () => {
  renderCameraView({ isTorchOn: true });

  await emitCameraEvent('started');
  await emitCameraEvent('stopped');
  await emitCameraEvent('started');

  expect(mockController.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

it('does not report a torch failure as a camera error', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  mockController.setTorchMode.mockRejectedValue(new Error('Torch failed'));
  const { onError } = renderCameraView({ isTorchOn: true });

  await emitCameraEvent('started');

  expect(onError).not.toHaveBeenCalled();
});

it('reports a session error', async () => {
  const sessionError = new Error('Camera is in use');
  const { onError } = renderCameraView();

  await emitCameraEvent('error', sessionError);

  expect(onError).toHaveBeenCalledWith(sessionError);
});

it.each([
  [['ultra-wide-angle', 'wide-angle'], [[2]]],
  [['wide-angle', 'telephoto'], []],
])(
  'starts on the wide lens of a device with lenses %j',
  async (lensTypes, expectedZoomCalls) => {
    mockDevice({ lensTypes, zoomLensSwitchFactors: [2] });
    renderCameraView();

    await emitCameraEvent('started');

    expect(mockController.setZoom.mock.calls).toEqual(expectedZoomCalls);
  },
);

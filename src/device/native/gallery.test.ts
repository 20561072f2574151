import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { gallery } from './gallery';

jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  clean: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  ExternalCachesDirectoryPath: '/external/cache',
  ExternalDirectoryPath: '/external/files',
  unlink: jest.fn(),
}));

const JPEG_OPTIONS = { maxDimensionPx: 1280, quality: 0.7 };
const CAPTURE_DATE = new Date(2027, 0, 12, 5, 4, 30);
const openPickerMock = jest.mocked(ImagePicker.openPicker);

function createPickerError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  openPickerMock.mockResolvedValue({ path: '/tmp/picked.jpg' });
});

it('requests a resized JPEG', async () => {
  await gallery.pickPhoto(JPEG_OPTIONS);

  expect(openPickerMock.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    forceJpg: true,
    compressImageMaxWidth: 1280,
    compressImageMaxHeight: 1280,
    compressImageQuality: 0.7,
  });
});

it('forces re-encoding at quality 1', async () => {
  await gallery.pickPhoto({ ...JPEG_OPTIONS, quality: 1 });

  expect(openPickerMock.mock.lastCall[0].compressImageQuality).toBeLessThan(1);
});

it.each([
  [
    'an iOS creationDate',
    { creationDate: String(CAPTURE_DATE.getTime() / 1000), exif: null },
    CAPTURE_DATE,
  ],
  [
    'an Android EXIF date',
    {
      exif: {
        DateTimeDigitized: '2027:01:12 05:04:30',
        DateTime: '2027:01:13 09:00:00',
      },
    },
    CAPTURE_DATE,
  ],
  ['an invalid EXIF date', { exif: { DateTime: '0000:00:00 00:00:00' } }, null],
  ['missing metadata', { creationDate: null, exif: null }, null],
])(
  'derives capturedAt from %s',
  async (_description, metadata, expectedDate) => {
    openPickerMock.mockResolvedValue({ path: '/tmp/picked.jpg', ...metadata });

    expect(await gallery.pickPhoto(JPEG_OPTIONS)).toEqual({
      status: 'picked',
      temporaryPath: '/tmp/picked.jpg',
      capturedAt: expectedDate,
    });
  },
);

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'permission_denied'],
])('maps %s to the status %s', async (code, status) => {
  openPickerMock.mockRejectedValue(createPickerError(code));

  expect(await gallery.pickPhoto(JPEG_OPTIONS)).toEqual({ status });
});

it('rejects on any other error', async () => {
  openPickerMock.mockRejectedValue(createPickerError('E_NO_IMAGE_DATA_FOUND'));

  await expect(gallery.pickPhoto(JPEG_OPTIONS)).rejects.toThrow(
    'E_NO_IMAGE_DATA_FOUND',
  );
});

it('deletes temporary files through the library on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await gallery.deleteTemporaryFiles();

  expect(ImagePicker.clean).toHaveBeenCalledTimes(1);
});

it('deletes all copies on Android without the permission request of clean()', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await gallery.deleteTemporaryFiles();

  expect(jest.mocked(unlink).mock.calls.flat()).toEqual([
    '/cache/react-native-image-crop-picker',
    '/external/cache/temp',
    '/external/files/Pictures',
  ]);
  expect(ImagePicker.clean).not.toHaveBeenCalled();
});

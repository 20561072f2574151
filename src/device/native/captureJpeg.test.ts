import { captureJpeg } from './captureJpeg';

const JPEG_OPTIONS = { maxDimensionPx: 1280, quality: 0.7 };

function createCameraMocks({ width = 1440, height = 1920 } = {}) {
  const resizedImage = {
    saveToTemporaryFileAsync: jest.fn().mockResolvedValue('/tmp/photo.jpg'),
    dispose: jest.fn(),
  };
  const image = {
    width,
    height,
    resizeAsync: jest.fn().mockResolvedValue(resizedImage),
    dispose: jest.fn(),
  };
  // The sensor is landscape, so its dimensions are those of the upright image, swapped.
  const photo = {
    width: height,
    height: width,
    toImageAsync: jest.fn().mockResolvedValue(image),
    dispose: jest.fn(),
  };
  const photoOutput = { capturePhoto: jest.fn().mockResolvedValue(photo) };
  return { photoOutput, photo, image, resizedImage };
}

it('resolves to the path of the saved file', async () => {
  const { photoOutput } = createCameraMocks();

  expect(await captureJpeg(photoOutput, JPEG_OPTIONS)).toBe('/tmp/photo.jpg');
});

it.each([
  [3024, 4032, 960, 1280],
  [1920, 1080, 1280, 720],
  [480, 640, 480, 640],
])(
  'redraws an upright %ix%i image at %ix%i',
  async (width, height, expectedWidth, expectedHeight) => {
    const { photoOutput, image } = createCameraMocks({ width, height });

    await captureJpeg(photoOutput, JPEG_OPTIONS);

    expect(image.resizeAsync).toHaveBeenCalledWith(
      expectedWidth,
      expectedHeight,
    );
  },
);

it('encodes a JPEG with the quality as a percentage', async () => {
  const { photoOutput, resizedImage } = createCameraMocks();

  await captureJpeg(photoOutput, JPEG_OPTIONS);

  expect(resizedImage.saveToTemporaryFileAsync).toHaveBeenCalledWith('jpg', 70);
});

it('disposes all native buffers if saving fails', async () => {
  const { photoOutput, photo, image, resizedImage } = createCameraMocks();
  resizedImage.saveToTemporaryFileAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(captureJpeg(photoOutput, JPEG_OPTIONS)).rejects.toThrow(
    'ENOSPC',
  );

  for (const buffer of [photo, image, resizedImage]) {
    expect(buffer.dispose).toHaveBeenCalledTimes(1);
  }
});

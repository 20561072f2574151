import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import type { JpegOptions } from '../DeviceAdapters';

/**
 * Resolves to the path of a temporary JPEG whose pixels are upright. The photo stays in memory
 * because toImageAsync applies the sensor orientation, whereas nitro-image's Android file loader
 * ignores the EXIF orientation.
 */
export async function captureJpeg(
  photoOutput: CameraPhotoOutput,
  options: JpegOptions,
): Promise<string> {
  // A flash reflects on the detector's display.
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  return saveResizedJpeg(image, options).finally(() => image.dispose());
}

async function saveResizedJpeg(
  image: Image,
  { maxDimensionPx, quality }: JpegOptions,
): Promise<string> {
  const scale = Math.min(
    1,
    maxDimensionPx / Math.max(image.width, image.height),
  );
  // Also required at scale 1: on iOS the orientation is only a flag until the image is redrawn.
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return resizedImage
    .saveToTemporaryFileAsync('jpg', Math.round(quality * 100))
    .finally(() => resizedImage.dispose());
}

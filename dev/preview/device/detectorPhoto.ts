import type { JpegOptions } from '../../../src/device/DeviceAdapters';
import {
  DETECTOR_IMAGE_SIZE_PX,
  renderDetectorSvg,
  type DetectorScene,
} from '../../artwork/detectorSvg';

export function getDetectorImageUrl(scene: DetectorScene): string {
  return `data:image/svg+xml,${encodeURIComponent(renderDetectorSvg(scene))}`;
}

/** Encodes `scene` as a JPEG and resolves to its object URL, the preview's form of a temporary path. */
export async function createDetectorJpeg(
  scene: DetectorScene,
  { maxDimensionPx, quality }: JpegOptions,
): Promise<string> {
  const image = new Image();
  image.src = getDetectorImageUrl(scene);
  await image.decode();

  const { width, height } = DETECTOR_IMAGE_SIZE_PX;
  const scale = Math.min(1, maxDimensionPx / height);
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality }),
  );
}

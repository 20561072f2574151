import sharp from 'sharp';
import { renderDetectorSvg, type DetectorScene } from '../artwork/detectorSvg';

const jpegsBySvg = new Map<string, Promise<Buffer>>();

export function renderDetectorJpeg(scene: DetectorScene): Promise<Buffer> {
  const svg = renderDetectorSvg(scene);
  const jpeg = jpegsBySvg.get(svg) ?? sharp(Buffer.from(svg)).jpeg().toBuffer();
  jpegsBySvg.set(svg, jpeg);
  return jpeg;
}

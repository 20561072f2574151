import { fileURLToPath } from 'node:url';

/** The output directory of video-page/build.ts. The relative path is the same from src/ and dist/. */
export const VIDEO_PAGE_DIRECTORY = fileURLToPath(
  new URL('../../../dist/video-page', import.meta.url),
);

import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../../dev/vite/viteConfig';
import { buildVideoPage } from '../../server/video-page/build';

/** Builds the preview into `outputDirectory`, and the video page that it loads. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  await Promise.all([
    buildVideoPage(),
    build(
      mergeConfig(createViteConfig('production'), {
        build: { outDir: outputDirectory, emptyOutDir: true },
      }),
    ),
  ]);
}

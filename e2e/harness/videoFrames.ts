import { expect, type FrameLocator } from '@playwright/test';

const MIN_FRAME_COUNT = 5;

function countRemoteFrames(videoPage: FrameLocator): Promise<number> {
  return videoPage
    .locator('#remote-video')
    .evaluate(
      (video: HTMLVideoElement) =>
        video.getVideoPlaybackQuality().totalVideoFrames,
    );
}

/** Passes once `videoPage` has decoded further frames from its peer. */
export async function expectDecodedFrames(
  videoPage: FrameLocator,
): Promise<void> {
  const initialFrameCount = await countRemoteFrames(videoPage);
  await expect
    .poll(() => countRemoteFrames(videoPage))
    .toBeGreaterThan(initialFrameCount + MIN_FRAME_COUNT);
}

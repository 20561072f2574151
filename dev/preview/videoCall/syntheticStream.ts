import { drawVideoFrame } from '../../artwork/drawVideoFrame';
import {
  VIDEO_SCENE_SIZE_PX,
  type VideoScene,
} from '../../artwork/videoScenes';

const FRAME_INTERVAL_MS = 1000 / 15;

function createVideoTracks(
  pageWindow: typeof window,
  scene: VideoScene,
): MediaStreamTrack[] {
  const canvas = Object.assign(
    pageWindow.document.createElement('canvas'),
    VIDEO_SCENE_SIZE_PX,
  );
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('The browser provides no 2d canvas context');

  const stream = canvas.captureStream();
  // requestAnimationFrame does not run in a hidden frame or a background tab.
  const intervalId = pageWindow.setInterval(() => {
    if (stream.active) {
      drawVideoFrame(context, scene, pageWindow.performance.now() / 1000);
    } else pageWindow.clearInterval(intervalId);
  }, FRAME_INTERVAL_MS);
  // This hint makes the encoder drop frames instead of blurring the drawing.
  return stream
    .getTracks()
    .map(track => Object.assign(track, { contentHint: 'detail' }));
}

function createSilentAudioTracks(
  pageWindow: typeof window,
): MediaStreamTrack[] {
  return new pageWindow.AudioContext()
    .createMediaStreamDestination()
    .stream.getTracks();
}

/** Creates the result of `getUserMedia(constraints)`. Its resources belong to `pageWindow` and are released with it. */
export function createSyntheticStream(
  pageWindow: typeof window,
  scene: VideoScene,
  constraints: MediaStreamConstraints,
): MediaStream {
  return new pageWindow.MediaStream([
    ...(constraints.audio ? createSilentAudioTracks(pageWindow) : []),
    ...(constraints.video ? createVideoTracks(pageWindow, scene) : []),
  ]);
}

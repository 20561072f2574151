export type FacingMode = 'user' | 'environment';

const CAPTURE_ATTEMPT_COUNT = 5;
const CAPTURE_RETRY_DELAY_MS = 400;

export function isPermissionError(error: unknown): boolean {
  return (
    error instanceof DOMException &&
    ['NotAllowedError', 'SecurityError'].includes(error.name)
  );
}

export function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Retries briefly, because the app's photo screen releases the camera asynchronously. */
export async function captureStream(
  facingMode: FacingMode,
  abortSignal: AbortSignal,
): Promise<MediaStream> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await navigator.mediaDevices.getUserMedia({
        audio: { echoCancellation: true, noiseSuppression: true },
        video: { facingMode, width: 640, height: 480, frameRate: 20 },
      });
    } catch (error) {
      if (isPermissionError(error) || attemptNumber === CAPTURE_ATTEMPT_COUNT)
        throw error;
      await new Promise(resolve => setTimeout(resolve, CAPTURE_RETRY_DELAY_MS));
      if (abortSignal.aborted) throw error;
    }
  }
}

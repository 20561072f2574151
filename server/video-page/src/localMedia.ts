import {
  captureStream,
  isPermissionError,
  stopTracks,
  type FacingMode,
} from './captureStream.js';
import { TaskQueue } from './taskQueue.js';
import { Timer } from './timer.js';

/** The operating system often unmutes a track by itself shortly after an interruption. */
const UNMUTE_TIMEOUT_MS = 1000;
const RECAPTURE_RETRY_DELAY_MS = 2000;

interface LocalMediaListener {
  onStream(stream: MediaStream): void;
  onError(reason: 'permission_denied' | 'media_unavailable'): void;
}

/** Owns the camera and microphone, and captures them again after an interruption. */
export class LocalMedia {
  private stream: MediaStream | null = null;
  private facingMode: FacingMode = 'user';
  private isMuted = false;
  /** A hardware mute switch mutes every new track too, so this allows one attempt per interruption. */
  private canReplaceMutedTracks = true;
  private readonly abortController = new AbortController();
  private readonly tasks = new TaskQueue(error => {
    this.handleCaptureError(error);
  });
  private readonly recaptureTimer = new Timer(() => {
    this.tasks.enqueue(() => this.recaptureIfInterrupted());
  });

  constructor(private readonly listener: LocalMediaListener) {}

  start(): void {
    this.tasks.enqueue(() => this.replaceStream(this.facingMode));
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    for (const track of this.stream?.getAudioTracks() ?? [])
      track.enabled = !isMuted;
  }

  flipCamera(): void {
    this.tasks.enqueue(() =>
      this.replaceStream(this.facingMode === 'user' ? 'environment' : 'user'),
    );
  }

  handleForeground(): void {
    this.canReplaceMutedTracks = true;
    this.recaptureTimer.restart(UNMUTE_TIMEOUT_MS);
  }

  close(): void {
    this.abortController.abort();
    this.tasks.close();
    this.recaptureTimer.cancel();
    if (this.stream) stopTracks(this.stream);
  }

  /** Replaces both tracks: Android opens one camera at a time, and iOS mutes an earlier capture. */
  private async replaceStream(facingMode: FacingMode): Promise<void> {
    if (this.stream) stopTracks(this.stream);
    const stream = await captureStream(facingMode, this.abortController.signal);
    if (this.abortController.signal.aborted) {
      stopTracks(stream);
      return;
    }

    this.stream = stream;
    this.facingMode = facingMode;
    this.setMuted(this.isMuted);
    for (const track of stream.getTracks()) this.watchTrack(track);
    this.listener.onStream(stream);
  }

  private watchTrack(track: MediaStreamTrack): void {
    track.addEventListener('ended', () => {
      this.recaptureTimer.restart(0);
    });
    track.addEventListener('mute', () => {
      this.recaptureTimer.restart(UNMUTE_TIMEOUT_MS);
    });
    track.addEventListener('unmute', () => {
      if (!this.hasMutedTrack()) this.canReplaceMutedTracks = true;
    });
  }

  private hasMutedTrack(): boolean {
    return this.stream?.getTracks().some(track => track.muted) ?? false;
  }

  private async recaptureIfInterrupted(): Promise<void> {
    // A hidden page cannot capture; handleForeground repeats this check.
    if (document.hidden || !this.stream) return;

    if (this.stream.getTracks().some(track => track.readyState === 'ended')) {
      await this.replaceStream(this.facingMode);
    } else if (this.hasMutedTrack() && this.canReplaceMutedTracks) {
      this.canReplaceMutedTracks = false;
      await this.replaceStream(this.facingMode);
    }
  }

  private handleCaptureError(error: unknown): void {
    if (isPermissionError(error)) {
      this.listener.onError('permission_denied');
    } else if (this.stream) {
      // The devices worked earlier, so another app or a phone call holds them for now.
      this.recaptureTimer.restart(RECAPTURE_RETRY_DELAY_MS);
    } else {
      this.listener.onError('media_unavailable');
    }
  }
}

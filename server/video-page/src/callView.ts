import type { PageParameters } from './pageParameters.js';

const TEXTS = {
  ja: {
    play: 'タップして映像と音声を再生',
    remoteVideo: '相手の映像',
    selfVideo: '自分の映像',
  },
  en: {
    play: 'Tap to start video and sound',
    remoteVideo: "Other person's video",
    selfVideo: 'Your video',
  },
};

function getElement<T extends HTMLElement>(
  id: string,
  elementType: new () => T,
): T {
  const element = document.getElementById(id);
  if (!(element instanceof elementType)) {
    throw new Error(`Expected element id=${id} to be an ${elementType.name}`);
  }
  return element;
}

export class CallView {
  private readonly remoteVideo = getElement('remote-video', HTMLVideoElement);
  private readonly selfVideo = getElement('self-video', HTMLVideoElement);
  private readonly playButton = getElement('play-button', HTMLButtonElement);
  private readonly videos = [this.remoteVideo, this.selfVideo];

  constructor({ language, selfViewTopPx }: PageParameters) {
    const texts = TEXTS[language];
    document.documentElement.lang = language;
    this.remoteVideo.setAttribute('aria-label', texts.remoteVideo);
    this.selfVideo.setAttribute('aria-label', texts.selfVideo);
    if (selfViewTopPx !== null) this.selfVideo.style.top = `${selfViewTopPx}px`;

    this.playButton.textContent = texts.play;
    this.playButton.addEventListener('click', () => {
      this.resumePlayback();
    });
    for (const video of this.videos) {
      video.addEventListener('loadeddata', () => {
        video.classList.add('has-frame');
      });
      video.addEventListener('emptied', () => {
        video.classList.remove('has-frame');
      });
      // iOS pauses media elements on an audio interruption, such as an unplugged headset.
      video.addEventListener('pause', () => {
        if (!document.hidden && !video.ended) this.resumePlayback();
      });
    }
  }

  showLocalStream(stream: MediaStream): void {
    const facingMode = stream.getVideoTracks()[0]?.getSettings().facingMode;
    this.selfVideo.classList.toggle(
      'is-mirrored',
      facingMode !== 'environment',
    );
    this.selfVideo.srcObject = stream;
    this.resumePlayback();
  }

  showRemoteStream(stream: MediaStream): void {
    if (this.remoteVideo.srcObject === stream) return;
    this.remoteVideo.srcObject = stream;
    this.resumePlayback();
  }

  /** Shows the play button if the browser requires a user gesture. */
  resumePlayback(): void {
    this.playButton.hidden = true;
    for (const video of this.videos.filter(({ srcObject }) => srcObject)) {
      video.play().catch((error: unknown) => {
        // The other rejection, AbortError, means that a newer stream replaced srcObject.
        if (error instanceof DOMException && error.name === 'NotAllowedError') {
          this.playButton.hidden = false;
        }
      });
    }
  }

  clear(): void {
    this.playButton.hidden = true;
    for (const video of this.videos) video.srcObject = null;
  }
}

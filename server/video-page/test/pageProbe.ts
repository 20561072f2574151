import type {
  ConnectionStats,
  PageProbe,
  ProbeOptions,
} from './pageProbeTypes.js';

type StatsEntry = RTCInboundRtpStreamStats &
  RTCTransportStats &
  RTCIceCandidatePairStats & {
    candidateType?: string;
  };

/** Small frames and unprocessed audio keep a call cheap on a machine with few cores. */
const FRAME_SIZE = { width: 160, height: 120 };
const UNPROCESSED_AUDIO = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

const messages: object[] = [];
const connections: RTCPeerConnection[] = [];
const sockets: WebSocket[] = [];
const tracks: MediaStreamTrack[] = [];
const facingModes: unknown[] = [];

function instrumentNetwork({ iceTransportPolicy }: ProbeOptions): void {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super({ ...configuration, iceTransportPolicy });
      connections.unshift(this);
    }
  };
  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      sockets.push(this);
    }
  };
}

function instrumentCapture({ busyCaptureCount = 0 }: ProbeOptions): void {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(
    navigator.mediaDevices,
  );
  let callCount = 0;
  navigator.mediaDevices.getUserMedia = async constraints => {
    callCount += 1;
    if (callCount <= busyCaptureCount)
      throw new DOMException('Device in use', 'NotReadableError');
    const video = constraints?.video as MediaTrackConstraints;
    const stream = await getUserMedia({
      audio: Boolean(constraints?.audio) && UNPROCESSED_AUDIO,
      video: { ...video, ...FRAME_SIZE },
    });
    tracks.push(...stream.getTracks());
    facingModes.push(video.facingMode);
    return stream;
  };
}

/** Chromium exempts a capturing page from its own autoplay policy. */
function requireGesture(): void {
  HTMLVideoElement.prototype.play = () =>
    Promise.reject(new DOMException('Gesture required', 'NotAllowedError'));
  window.addEventListener(
    'click',
    () => Reflect.deleteProperty(HTMLVideoElement.prototype, 'play'),
    { capture: true },
  );
}

async function getConnectionStats(): Promise<ConnectionStats> {
  const entries: StatsEntry[] = [];
  (await connections[0]?.getStats())?.forEach((entry: StatsEntry) =>
    entries.push(entry),
  );
  const transport = entries.find(({ type }) => type === 'transport');
  const pair = entries.find(
    ({ id }) => id === transport?.selectedCandidatePairId,
  );
  const candidate = entries.find(({ id }) => id === pair?.localCandidateId);
  const inboundVideo = entries.find(
    ({ type, kind }) => type === 'inbound-rtp' && kind === 'video',
  );

  const maxBitrates: ConnectionStats['maxBitrates'] = {};
  for (const sender of connections[0]?.getSenders() ?? []) {
    maxBitrates[String(sender.track?.kind)] =
      sender.getParameters().encodings[0]?.maxBitrate;
  }
  return {
    decodedFrameCount: inboundVideo?.framesDecoded ?? 0,
    localCandidateType: candidate?.candidateType,
    localUsernameFragment: /a=ice-ufrag:(\S+)/.exec(
      connections[0]?.currentLocalDescription?.sdp ?? '',
    )?.[1],
    maxBitrates,
  };
}

function getLiveTracks(): MediaStreamTrack[] {
  return tracks.filter(track => track.readyState === 'live');
}

function getLiveVideoTrack(): MediaStreamTrack {
  const track = getLiveTracks().find(({ kind }) => kind === 'video');
  if (!track) throw new Error('Expected a video track with readyState=live');
  return track;
}

const pageProbe: PageProbe = {
  getMessages: () => messages,
  getConnectionCount: () => connections.length,
  getConnectionStats,
  getFacingModes: () => facingModes,
  getLiveTracks: () =>
    getLiveTracks().map(({ kind, enabled }) => ({ kind, enabled })),
  sendCommand(command, target) {
    window[target].dispatchEvent(
      new MessageEvent('message', { data: JSON.stringify(command) }),
    );
  },
  closeSockets() {
    for (const socket of sockets) socket.close();
  },
  endVideoTrack() {
    const track = getLiveVideoTrack();
    track.stop();
    track.dispatchEvent(new Event('ended'));
  },
  muteVideoTrack() {
    Object.defineProperty(getLiveVideoTrack(), 'muted', {
      value: true,
    }).dispatchEvent(new Event('mute'));
  },
  setHidden(isHidden) {
    Object.defineProperty(document, 'hidden', {
      value: isHidden,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  },
  dispatchWindowEvent(type) {
    window.dispatchEvent(new Event(type));
  },
};

/** Runs before the page's script. A top-level page also gets react-native-webview's bridge. */
export function installProbe(options: ProbeOptions): void {
  instrumentNetwork(options);
  if (window.isSecureContext) instrumentCapture(options);
  if (options.requiresGesture) requireGesture();
  if (window.parent === window) {
    window.ReactNativeWebView = {
      postMessage: json => messages.push(JSON.parse(json) as object),
    };
  }
  Object.assign(window, { pageProbe });
}

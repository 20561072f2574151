import type { CandidateSignal, IceServer, Signal } from './protocol.js';

/** On a weak uplink, congestion control gives the higher priority its share first. */
const AUDIO_ENCODING: RTCRtpEncodingParameters = {
  maxBitrate: 32_000,
  priority: 'high',
  networkPriority: 'high',
};
const VIDEO_ENCODING: RTCRtpEncodingParameters = {
  maxBitrate: 450_000,
  priority: 'low',
  networkPriority: 'low',
};

interface PeerConnectionOptions {
  connectionId: number;
  iceServers: IceServer[];
  localStream: MediaStream;
  sendSignal: (signal: Signal) => void;
  onRemoteStream: (stream: MediaStream) => void;
  onStateChange: () => void;
}

/** An RTCPeerConnection that tags its candidates with the ID of the current negotiation. */
export class PeerConnection {
  readonly connectionId: number;
  negotiationId: number;
  private readonly connection: RTCPeerConnection;

  constructor(options: PeerConnectionOptions) {
    const { connectionId, iceServers, localStream } = options;
    this.connectionId = connectionId;
    this.negotiationId = connectionId;
    this.connection = new RTCPeerConnection({
      iceServers,
      bundlePolicy: 'max-bundle',
    });
    for (const track of localStream.getTracks())
      this.connection.addTrack(track, localStream);

    this.connection.addEventListener(
      'connectionstatechange',
      options.onStateChange,
    );
    this.connection.addEventListener('track', ({ streams }) => {
      if (streams[0]) options.onRemoteStream(streams[0]);
    });
    this.connection.addEventListener('icecandidate', event => {
      if (!event.candidate?.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      options.sendSignal({
        type: 'candidate',
        negotiationId: this.negotiationId,
        candidate,
        sdpMid,
        sdpMLineIndex,
      });
    });
  }

  get state(): RTCPeerConnectionState {
    return this.connection.connectionState;
  }

  get isAwaitingAnswer(): boolean {
    return this.connection.signalingState === 'have-local-offer';
  }

  get hasRemoteDescription(): boolean {
    return this.connection.remoteDescription !== null;
  }

  /** Includes the candidates gathered so far, so resending it also replaces lost candidates. */
  get localSdp(): string {
    return this.connection.localDescription?.sdp ?? '';
  }

  async createOffer(negotiationId: number): Promise<void> {
    const offer = await this.connection.createOffer({
      iceRestart: negotiationId !== this.connectionId,
    });
    await this.connection.setLocalDescription(offer);
    this.negotiationId = negotiationId;
  }

  async acceptOffer(negotiationId: number, sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'offer', sdp });
    await this.connection.setLocalDescription(
      await this.connection.createAnswer(),
    );
    this.negotiationId = negotiationId;
    this.limitBitrates();
  }

  async acceptAnswer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'answer', sdp });
    this.limitBitrates();
  }

  /** ICE needs only one usable pair, so a candidate that this browser rejects is not fatal. */
  addCandidate({ candidate, sdpMid, sdpMLineIndex }: CandidateSignal): void {
    this.connection
      .addIceCandidate({ candidate, sdpMid, sdpMLineIndex })
      .catch(console.warn);
  }

  async replaceTracks(stream: MediaStream): Promise<void> {
    for (const sender of this.connection.getSenders()) {
      const track = stream
        .getTracks()
        .find(({ kind }) => kind === sender.track?.kind);
      if (track) await sender.replaceTrack(track);
    }
  }

  close(): void {
    this.connection.close();
  }

  /** Older WebViews list no encodings until negotiation completes. */
  private limitBitrates(): void {
    for (const sender of this.connection.getSenders()) {
      const parameters = sender.getParameters();
      for (const encoding of parameters.encodings) {
        Object.assign(
          encoding,
          sender.track?.kind === 'audio' ? AUDIO_ENCODING : VIDEO_ENCODING,
        );
      }
      sender.setParameters(parameters).catch(console.warn);
    }
  }
}

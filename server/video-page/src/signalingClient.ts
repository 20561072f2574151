import { io, type Socket } from 'socket.io-client';
import type {
  JoinResult,
  Signal,
  VideoClientEvents,
  VideoHandshake,
  VideoServerEvents,
} from './protocol.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 6000;

interface SignalingListener {
  onJoined: VideoServerEvents['joined'];
  onSignal: VideoServerEvents['signal'];
  onEnded: VideoServerEvents['ended'];
}

/** The page's socket. It reconnects until the server ends the call. */
export class SignalingClient {
  private readonly socket: Socket<VideoServerEvents, VideoClientEvents>;
  private hasPeerConnected = false;

  constructor(token: string, listener: SignalingListener) {
    this.socket = io('/video', {
      path: new URL('../socket.io', location.href).pathname,
      transports: ['websocket'],
      auth: { token } satisfies VideoHandshake,
      autoConnect: false,
      reconnectionDelay: 250,
      reconnectionDelayMax: 2000,
      timeout: 10_000,
    });

    this.socket.on('joined', (result: JoinResult) => {
      this.socket.auth = {
        token,
        joinedAtMs: result.joinedAtMs,
      } satisfies VideoHandshake;
      // The previous socket may have dropped before the server stored the report.
      if (this.hasPeerConnected) this.reportPeerConnected();
      listener.onJoined(result);
    });
    this.socket.on('signal', listener.onSignal);
    this.socket.on('ended', listener.onEnded);
    this.socket.on('connect_error', ({ message }) => {
      if (message === 'unauthorized' || message === 'call_ended')
        listener.onEnded(message);
    });
  }

  connect(): void {
    this.socket.connect();
  }

  /** Drops the signal while disconnected: it would be stale, and the peer renegotiates on rejoin. */
  sendSignal(signal: Signal): void {
    if (!this.socket.connected) return;
    this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emit('signal', signal, this.createTimeoutHandler());
  }

  reportPeerConnected(): void {
    this.hasPeerConnected = true;
    if (!this.socket.connected) return;
    this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emit('peer_connected', this.createTimeoutHandler());
  }

  close(): void {
    this.socket.disconnect();
  }

  /** A network change leaves the socket half-open, which the heartbeat would take 45 s to detect. */
  private createTimeoutHandler(): (error: Error | null) => void {
    const socketId = this.socket.id;
    return error => {
      if (error && this.socket.id === socketId)
        this.socket.disconnect().connect();
    };
  }
}

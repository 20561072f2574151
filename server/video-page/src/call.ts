import type { CallView } from './callView.js';
import {
  postToHost,
  type HostCommand,
  type PageMessage,
} from './hostBridge.js';
import { LocalMedia } from './localMedia.js';
import { Peer } from './peer.js';
import type { JoinResult } from './protocol.js';
import { SignalingClient } from './signalingClient.js';

/** Connects capture, signaling and the view, and reports the call's state to the host. */
export class Call {
  private readonly localMedia: LocalMedia;
  private readonly signaling: SignalingClient;
  private localStream: MediaStream | null = null;
  private joinResult: JoinResult | null = null;
  private peer: Peer | null = null;
  private isClosed = false;

  constructor(
    token: string,
    private readonly view: CallView,
  ) {
    this.localMedia = new LocalMedia({
      onStream: stream => {
        this.handleLocalStream(stream);
      },
      onError: reason => {
        this.end({ type: 'error', reason });
      },
    });
    this.signaling = new SignalingClient(token, {
      onJoined: result => {
        this.handleJoined(result);
      },
      onSignal: signal => this.peer?.handleSignal(signal),
      onEnded: reason => {
        this.end(
          reason === 'unauthorized'
            ? { type: 'error', reason }
            : { type: 'state', state: 'ended' },
        );
      },
    });
  }

  start(): void {
    postToHost({ type: 'state', state: 'connecting' });
    this.signaling.connect();
    this.localMedia.start();

    window.addEventListener('online', () => this.peer?.negotiate());
    document.addEventListener('visibilitychange', () => {
      if (document.hidden || this.isClosed) return;
      this.localMedia.handleForeground();
      this.view.resumePlayback();
      this.peer?.negotiate();
    });
  }

  handleCommand(command: HostCommand): void {
    if (command.type === 'set_muted') {
      this.localMedia.setMuted(command.isMuted);
    } else {
      this.localMedia.flipCamera();
    }
  }

  close(): void {
    this.isClosed = true;
    this.localMedia.close();
    this.peer?.close();
    this.signaling.close();
    this.view.clear();
  }

  private end(finalMessage: PageMessage): void {
    if (this.isClosed) return;
    this.close();
    postToHost(finalMessage);
  }

  private handleLocalStream(stream: MediaStream): void {
    this.localStream = stream;
    this.view.showLocalStream(stream);
    if (this.peer) {
      this.peer.setLocalStream(stream);
    } else {
      this.negotiateWhenReady();
    }
  }

  /** A rejoin usually follows a network change, so it restarts ICE too. */
  private handleJoined(result: JoinResult): void {
    this.joinResult = result;
    this.negotiateWhenReady();
  }

  /** Waits for capture as well as the socket: on iOS, playing audio first can silence the microphone. */
  private negotiateWhenReady(): void {
    if (!this.localStream || !this.joinResult) return;
    this.peer ??= new Peer({
      joinResult: this.joinResult,
      localStream: this.localStream,
      sendSignal: signal => {
        this.signaling.sendSignal(signal);
      },
      onRemoteStream: stream => {
        this.view.showRemoteStream(stream);
      },
      onConnectivityChange: isConnected => {
        if (isConnected) this.signaling.reportPeerConnected();
        postToHost({
          type: 'state',
          state: isConnected ? 'connected' : 'reconnecting',
        });
      },
    });
    this.peer.negotiate();
  }
}

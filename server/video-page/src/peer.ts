import { Answerer } from './answerer.js';
import { CandidateBuffer } from './candidateBuffer.js';
import type { NegotiationContext, Negotiator } from './negotiator.js';
import { Offerer } from './offerer.js';
import { PeerConnection } from './peerConnection.js';
import type { JoinResult, Signal } from './protocol.js';
import { TaskQueue } from './taskQueue.js';
import { Timer } from './timer.js';

/** How long an offer or an offer request may stay unanswered before it is resent. */
const SIGNALING_TIMEOUT_MS = 4000;
/** Long enough for ICE and DTLS through a TURN relay over TLS on a slow network. */
const CONNECTING_TIMEOUT_MS = 12_000;
/** The disconnected state often clears by itself within this time. */
const DISCONNECTED_TIMEOUT_MS = 1000;

interface PeerOptions {
  joinResult: JoinResult;
  localStream: MediaStream;
  sendSignal: (signal: Signal) => void;
  onRemoteStream: (stream: MediaStream) => void;
  onConnectivityChange: (isConnected: boolean) => void;
}

/** Keeps a peer connection to the other page, and negotiates again whenever it is not connected. */
export class Peer {
  private connection: PeerConnection | null = null;
  private localStream: MediaStream;
  private wasConnected = false;
  private readonly negotiator: Negotiator;
  private readonly candidates = new CandidateBuffer();
  private readonly recoveryTimer = new Timer(() => {
    this.negotiate();
  });
  private readonly tasks = new TaskQueue(error => {
    console.warn(error);
    this.closeConnection();
    this.recoveryTimer.restart(SIGNALING_TIMEOUT_MS);
  });

  constructor(private readonly options: PeerOptions) {
    const { role, joinedAtMs } = options.joinResult;
    const context: NegotiationContext = {
      getConnection: () => this.connection,
      replaceConnection: connectionId => this.replaceConnection(connectionId),
      sendSignal: options.sendSignal,
    };
    this.localStream = options.localStream;
    this.negotiator =
      role === 'driver'
        ? new Offerer(context, joinedAtMs)
        : new Answerer(context);
  }

  negotiate(): void {
    this.tasks.enqueue(async () => {
      await this.negotiator.negotiate();
      this.scheduleRecovery();
    });
  }

  handleSignal(signal: Signal): void {
    this.tasks.enqueue(async () => {
      if (signal.type === 'candidate') {
        this.candidates.add(signal);
      } else {
        await this.negotiator.handleSignal(signal);
        this.scheduleRecovery();
      }
      if (this.connection) this.candidates.flush(this.connection);
    });
  }

  setLocalStream(stream: MediaStream): void {
    this.localStream = stream;
    this.tasks.enqueue(() => this.connection?.replaceTracks(stream));
  }

  close(): void {
    this.tasks.close();
    this.recoveryTimer.cancel();
    this.connection?.close();
  }

  private replaceConnection(connectionId: number): PeerConnection {
    this.closeConnection();
    this.connection = new PeerConnection({
      connectionId,
      iceServers: this.options.joinResult.iceServers,
      localStream: this.localStream,
      sendSignal: this.options.sendSignal,
      onRemoteStream: this.options.onRemoteStream,
      onStateChange: () => {
        this.tasks.enqueue(() => {
          this.handleStateChange();
        });
      },
    });
    return this.connection;
  }

  private closeConnection(): void {
    this.connection?.close();
    this.connection = null;
    this.reportConnectivity();
  }

  private handleStateChange(): void {
    const state = this.connection?.state;
    if (state === 'failed' || state === 'closed') {
      // An ICE restart cannot repair a failed DTLS transport; a new connection repairs both.
      this.closeConnection();
      this.recoveryTimer.restart(DISCONNECTED_TIMEOUT_MS);
    } else if (state === 'disconnected' && this.wasConnected) {
      this.recoveryTimer.restart(DISCONNECTED_TIMEOUT_MS);
    } else {
      this.scheduleRecovery();
    }
    this.reportConnectivity();
  }

  private scheduleRecovery(): void {
    if (!this.connection || this.connection.isAwaitingAnswer) {
      this.recoveryTimer.restart(SIGNALING_TIMEOUT_MS);
    } else if (this.connection.state === 'connected') {
      this.recoveryTimer.cancel();
    } else {
      this.recoveryTimer.restart(CONNECTING_TIMEOUT_MS);
    }
  }

  private reportConnectivity(): void {
    const isConnected = this.connection?.state === 'connected';
    if (isConnected === this.wasConnected) return;
    this.wasConnected = isConnected;
    this.options.onConnectivityChange(isConnected);
  }
}

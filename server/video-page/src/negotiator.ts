import type { PeerConnection } from './peerConnection.js';
import type { Signal } from './protocol.js';

/** One side of the offer/answer exchange. Signals may be lost, repeated or reordered. */
export interface Negotiator {
  /** Starts the first negotiation, repeats an unfinished one, or restarts ICE. */
  negotiate(): Promise<void> | void;
  handleSignal(signal: Signal): Promise<void>;
}

export interface NegotiationContext {
  getConnection(): PeerConnection | null;
  /** Closes the current peer connection, if any, and opens a new one. */
  replaceConnection(connectionId: number): PeerConnection;
  sendSignal(signal: Signal): void;
}

import type { PeerConnection } from './peerConnection.js';
import type { CandidateSignal } from './protocol.js';

/** Holds candidates that arrive before the offer or answer of their negotiation. */
export class CandidateBuffer {
  private candidates: CandidateSignal[] = [];

  add(candidate: CandidateSignal): void {
    this.candidates.push(candidate);
  }

  /** Applies the current negotiation's candidates, drops earlier ones and keeps later ones. */
  flush(connection: PeerConnection): void {
    if (connection.isAwaitingAnswer) return;
    for (const candidate of this.candidates) {
      if (candidate.negotiationId === connection.negotiationId)
        connection.addCandidate(candidate);
    }
    this.candidates = this.candidates.filter(
      ({ negotiationId }) => negotiationId > connection.negotiationId,
    );
  }
}

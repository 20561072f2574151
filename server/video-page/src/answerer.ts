import type { NegotiationContext, Negotiator } from './negotiator.js';
import type { PeerConnection } from './peerConnection.js';
import type { OfferSignal, Signal } from './protocol.js';

/** The officer's side of the negotiation. */
export class Answerer implements Negotiator {
  constructor(private readonly context: NegotiationContext) {}

  negotiate(): void {
    this.requestOffer(this.context.getConnection()?.negotiationId ?? null);
  }

  async handleSignal(signal: Signal): Promise<void> {
    if (signal.type !== 'offer') return;
    const connection = this.context.getConnection();
    if (connection && signal.negotiationId < connection.negotiationId) return;

    if (signal.negotiationId === connection?.negotiationId) {
      this.sendAnswer(connection);
    } else if (signal.connectionId === connection?.connectionId) {
      await this.answerOffer(connection, signal);
    } else if (signal.connectionId === signal.negotiationId) {
      await this.answerOffer(
        this.context.replaceConnection(signal.connectionId),
        signal,
      );
    } else {
      // The offer restarts ICE on a peer connection that this page does not have.
      this.requestOffer(null);
    }
  }

  private async answerOffer(
    connection: PeerConnection,
    offer: OfferSignal,
  ): Promise<void> {
    await connection.acceptOffer(offer.negotiationId, offer.sdp);
    this.sendAnswer(connection);
  }

  private sendAnswer({ negotiationId, localSdp }: PeerConnection): void {
    this.context.sendSignal({ type: 'answer', negotiationId, sdp: localSdp });
  }

  private requestOffer(negotiationId: number | null): void {
    this.context.sendSignal({ type: 'offer_request', negotiationId });
  }
}

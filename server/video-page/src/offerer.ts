import type { NegotiationContext, Negotiator } from './negotiator.js';
import type { PeerConnection } from './peerConnection.js';
import type { AnswerSignal, OfferRequestSignal, Signal } from './protocol.js';

/** The driver's side of the negotiation. */
export class Offerer implements Negotiator {
  /** nextNegotiationId starts at the page's joinedAtMs, so it exceeds every ID of an earlier page. */
  constructor(
    private readonly context: NegotiationContext,
    private nextNegotiationId: number,
  ) {}

  async negotiate(): Promise<void> {
    const connection = this.context.getConnection();
    if (!connection) {
      await this.offerNewConnection();
    } else if (connection.isAwaitingAnswer) {
      this.sendOffer(connection);
    } else {
      await this.startNegotiation(connection);
    }
  }

  async handleSignal(signal: Signal): Promise<void> {
    if (signal.type === 'answer') await this.handleAnswer(signal);
    if (signal.type === 'offer_request') await this.handleOfferRequest(signal);
  }

  private async handleAnswer({
    negotiationId,
    sdp,
  }: AnswerSignal): Promise<void> {
    const connection = this.context.getConnection();
    if (
      connection?.isAwaitingAnswer &&
      connection.negotiationId === negotiationId
    ) {
      await connection.acceptAnswer(sdp);
    }
  }

  private async handleOfferRequest({
    negotiationId,
  }: OfferRequestSignal): Promise<void> {
    const connection = this.context.getConnection();
    if (
      !connection ||
      (negotiationId === null && connection.hasRemoteDescription)
    ) {
      await this.offerNewConnection();
    } else if (
      connection.isAwaitingAnswer ||
      connection.negotiationId === negotiationId
    ) {
      await this.negotiate();
    }
  }

  private async offerNewConnection(): Promise<void> {
    await this.startNegotiation(
      this.context.replaceConnection(this.nextNegotiationId),
    );
  }

  private async startNegotiation(connection: PeerConnection): Promise<void> {
    await connection.createOffer(this.nextNegotiationId++);
    this.sendOffer(connection);
  }

  private sendOffer({
    negotiationId,
    connectionId,
    localSdp,
  }: PeerConnection): void {
    this.context.sendSignal({
      type: 'offer',
      negotiationId,
      connectionId,
      sdp: localSdp,
    });
  }
}

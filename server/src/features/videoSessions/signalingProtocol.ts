/** The messages of the /video namespace. The video page imports only the types. */
import { z } from 'zod';

const SDP_MAX_LENGTH = 32_000;
const CANDIDATE_MAX_LENGTH = 1_000;
const MEDIA_ID_MAX_LENGTH = 64;

/** Identifies one offer with its answer and candidates. A later offer has a greater ID. */
const negotiationIdSchema = z.int().nonnegative();
const sdpSchema = z.string().max(SDP_MAX_LENGTH);

const offerSchema = z.object({
  type: z.literal('offer'),
  negotiationId: negotiationIdSchema,
  /** The negotiationId of the peer connection's first offer; any later offer restarts ICE. */
  connectionId: negotiationIdSchema,
  sdp: sdpSchema,
});

const answerSchema = z.object({
  type: z.literal('answer'),
  negotiationId: negotiationIdSchema,
  sdp: sdpSchema,
});

const offerRequestSchema = z.object({
  type: z.literal('offer_request'),
  /** The negotiation that needs an ICE restart, or null to request a new peer connection. */
  negotiationId: negotiationIdSchema.nullable(),
});

const candidateSchema = z.object({
  type: z.literal('candidate'),
  negotiationId: negotiationIdSchema,
  candidate: z.string().max(CANDIDATE_MAX_LENGTH),
  sdpMid: z.string().max(MEDIA_ID_MAX_LENGTH).nullable(),
  sdpMLineIndex: z.int().nonnegative().nullable(),
});

/** Only the driver sends offers, so two offers never collide. */
export const signalSchemasByRole = {
  driver: z.discriminatedUnion('type', [offerSchema, candidateSchema]),
  officer: z.discriminatedUnion('type', [
    answerSchema,
    offerRequestSchema,
    candidateSchema,
  ]),
};

export const videoHandshakeSchema = z.object({
  token: z.string(),
  /** A reconnecting page repeats its JoinResult.joinedAtMs, so that it does not count as newer. */
  joinedAtMs: z.int().nonnegative().optional(),
});

export type VideoRole = keyof typeof signalSchemasByRole;
export type VideoHandshake = z.infer<typeof videoHandshakeSchema>;
export type OfferSignal = z.infer<typeof offerSchema>;
export type AnswerSignal = z.infer<typeof answerSchema>;
export type OfferRequestSignal = z.infer<typeof offerRequestSchema>;
export type CandidateSignal = z.infer<typeof candidateSchema>;
export type Signal =
  OfferSignal | AnswerSignal | OfferRequestSignal | CandidateSignal;

/** The message of the `connect_error` with which a handshake is refused. */
export type VideoAccessError = 'unauthorized' | 'call_ended';
export type EndReason = VideoAccessError | 'replaced';

export type Acknowledgement = 'accepted' | 'invalid' | 'rate_limited';
export type Acknowledge = (acknowledgement: Acknowledgement) => void;

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface JoinResult {
  role: VideoRole;
  /** The server time of the page's first connection. It orders the pages of one role. */
  joinedAtMs: number;
  iceServers: IceServer[];
}

export interface VideoServerEvents {
  joined: (result: JoinResult) => void;
  signal: (signal: Signal) => void;
  /** Sent just before the server disconnects the socket. */
  ended: (reason: EndReason) => void;
}

export interface VideoClientEvents {
  signal: (signal: Signal, acknowledge: Acknowledge) => void;
  peer_connected: (acknowledge: Acknowledge) => void;
}

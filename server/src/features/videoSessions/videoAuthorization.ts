import { HandshakeError } from '../../realtime/handshakeMiddleware.js';
import type { RealtimeContext } from '../../realtime/realtimeContext.js';
import { findRevokedAuthSessionIds } from '../../realtime/revocationRepository.js';
import { videoHandshakeSchema } from './signalingProtocol.js';
import { findEndedRollCallIds } from './videoSessionRepository.js';
import { verifyVideoToken } from './videoSessionTokens.js';
import type { VideoSocketData } from './videoSocket.js';

/** Throws a HandshakeError unless the token, its auth session and its call are all live. */
export async function authorizeVideoHandshake(
  { config, database, clock }: RealtimeContext,
  auth: unknown,
): Promise<VideoSocketData> {
  const handshake = videoHandshakeSchema.safeParse(auth);
  if (!handshake.success) throw new HandshakeError('unauthorized');

  const now = clock.now();
  const verification = await verifyVideoToken(
    config.secretKey,
    handshake.data.token,
    now,
  );
  if ('error' in verification) throw new HandshakeError(verification.error);

  const { grant } = verification;
  const [revokedIds, endedIds] = await Promise.all([
    findRevokedAuthSessionIds(database, [grant.authSessionId], now),
    findEndedRollCallIds(database, [grant.rollCallId], now),
  ]);
  if (revokedIds.length > 0) throw new HandshakeError('unauthorized');
  if (endedIds.length > 0) throw new HandshakeError('call_ended');

  // joinedAtMs orders pages and is not a deadline, so it uses the system time.
  return {
    ...grant,
    joinedAtMs: Math.min(handshake.data.joinedAtMs ?? Infinity, Date.now()),
  };
}

import { createHmac } from 'node:crypto';
import type { Config } from '../../config.js';
import { addMinutes } from '../../time.js';
import type { IceServer } from './signalingProtocol.js';
import type { VideoGrant } from './videoSessionTokens.js';

/** coturn checks the expiry against its own clock. */
const CLOCK_SKEW_MINUTES = 5;

/** Returns credentials for coturn's use-auth-secret mode that expire shortly after the call. */
export function createIceServers(
  turn: Config['turn'],
  grant: VideoGrant,
): IceServer[] {
  if (!turn) return [];
  const expirySeconds = Math.floor(
    addMinutes(grant.expiresAt, CLOCK_SKEW_MINUTES).getTime() / 1000,
  );
  const username = `${expirySeconds}:${grant.rollCallId}-${grant.role}`;
  const credential = createHmac('sha1', turn.secret)
    .update(username)
    .digest('base64');
  return [{ urls: turn.urls, username, credential }];
}
